/** For a date that starts a line: Spanish writes weekdays and months in lower case. */
export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);
