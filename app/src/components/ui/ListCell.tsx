/** A phone keeps FlashList's own cell. */
export const ListCell = undefined;
