interface Texts {
  [key: string]: string | Texts;
}

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** Makes the compiler check that the German texts have exactly the keys of the English ones. */
export function defineTexts<const English extends Texts>(texts: {
  en: English;
  de: NoInfer<Translation<English>>;
}) {
  return texts;
}
