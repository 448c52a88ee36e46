type SameKeys<English> = {
  [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]>;
};

/** One area's text. The Filipino must have every key that the English has. */
export const wording = <English>(
  en: English,
  fil: SameKeys<NoInfer<English>>,
): { en: English; fil: SameKeys<English> } => ({ en, fil });
