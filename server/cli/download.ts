import { Command } from 'commander';

export const downloadCommand = new Command('download'); // UNBUILT
