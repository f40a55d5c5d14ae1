export type LawExtras = { articles?: string[] };
