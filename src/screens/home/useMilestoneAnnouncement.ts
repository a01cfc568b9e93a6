export function useMilestoneAnnouncement(): void {}
