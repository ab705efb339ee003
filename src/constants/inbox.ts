export const INBOX_KIND_TILES = {
  notice: { icon: "megaphone", tone: "accent" },
  grade: { icon: "ribbon", tone: "success" },
  report: { icon: "document-text", tone: "secondary" },
} as const;
