/** The keys of the Korean text, each with an optional singular form for `count === 1`. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & Partial<Record<`${keyof Source & string}_one`, string>>;
