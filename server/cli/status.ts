import { Command } from 'commander';

export const statusCommand = new Command('status'); // UNBUILT
