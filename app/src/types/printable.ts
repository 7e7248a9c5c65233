export type Printable = { title: string; html: string; text: string };
