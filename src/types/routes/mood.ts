export type MoodRoutes = { Import: { text?: string } | undefined };
