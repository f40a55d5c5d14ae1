export type AiExtras = { englishName?: string };
