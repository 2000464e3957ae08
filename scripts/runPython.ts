import { runServerCommand } from './serverCommand';

runServerCommand(process.argv.slice(2));
