export function createTestMedia() {
  return { pickPhoto: async () => null };
}
