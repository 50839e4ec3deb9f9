import type {Command} from 'commander';

export function addOrderCommands(_program: Command): void {}
