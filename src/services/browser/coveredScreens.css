/*
 * React Navigation hides a covered screen with `display: none`. FlashList then measures every row as 0 high
 * and mounts them all. This hides the screen and keeps its layout, as the native navigators do.
 * `content-visibility` also spares the browser from styling and painting the screen on every frame.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}
