import type {Command} from 'commander';

export function addAreaCommands(_program: Command): void {}
