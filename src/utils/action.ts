/** What the button of a banner, toast or empty state says and does. */
export type Action = { label: string; onPress: () => void };
