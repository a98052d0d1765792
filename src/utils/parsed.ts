/** What was typed, understood, or the reason why it cannot be. */
export type Parsed<Value> =
    | { value: Value; problem?: undefined }
    | { value?: undefined; problem: string }
