type ArabicPluralForm = "zero" | "one" | "two" | "few" | "many" | "other";

/** Every key of an English resource, with six forms for each plural. */
export type ArabicResource<English> = {
  [
    Key in keyof English as Key extends `${infer Base}_${"one" | "other"}`
      ? `${Base}_${ArabicPluralForm}`
      : Key
  ]: English[Key] extends string ? string : ArabicResource<English[Key]>;
};
