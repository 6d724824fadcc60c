export interface Option<Value extends string> {
    value: Value;
    label: string;
}

/** Lists a record of labels, such as `CATEGORY_LABELS`, as options in the record's order. */
export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
    return (Object.keys(labels) as Value[]).map(value => ({value, label: labels[value]}));
}
