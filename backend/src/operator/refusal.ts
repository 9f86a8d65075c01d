/** Something that the operator can put right. It is printed as it is, with no stack. */
export class Refusal extends Error {}
