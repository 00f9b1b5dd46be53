export function createTestPresentation() {
  const presentation = {
    keepAwakeCount: 0,
    keepScreenAwake() {
      presentation.keepAwakeCount += 1;
      return () => {
        presentation.keepAwakeCount -= 1;
      };
    },
  };
  return presentation;
}
