/** In milliseconds. */
export const timing = {
  quick: 150,
  steady: 250,
  /** After this long, a wait gets a spinner. */
  slow: 1000,
  toast: 4000,
  toastWithAction: 6000,
} as const;
