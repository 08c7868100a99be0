/** The keys of an English section, without the `_one` plural forms that Japanese lacks. */
export type Translation<Section> = {
  [Key in keyof Section as Key extends `${string}_one` ? never : Key]: Section[Key] extends string
    ? string
    : Translation<Section[Key]>;
};
