/** Google's sign-in button must show its logo in these colours. */
export const googleColors = { blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335' } as const;
