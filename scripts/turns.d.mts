export function takeTurn(work: () => unknown): Promise<void>;
