interface Plural {
  one: string;
  other: string;
}

/** The shape of an English namespace, in a language without plural forms. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string | Plural ? string : Translation<Namespace[Key]>;
};

/** The dotted paths of a namespace's strings. */
export type KeyPath<Namespace> = {
  [Key in keyof Namespace & string]: Namespace[Key] extends string | Plural
    ? Key
    : `${Key}.${KeyPath<Namespace[Key]>}`;
}[keyof Namespace & string];
