/** The same keys as the English words, less the singulars that Korean has no use for. */
export type Korean<English> = English extends string | readonly unknown[]
  ? English
  : { [Key in keyof English as Exclude<Key, `${string}_one`>]: Korean<English[Key]> };
