import { Command } from 'commander';

export const readPageCommand = new Command('read-page'); // UNBUILT
