import { runServerCommand } from './serverCommand';

runServerCommand(['-m', 'ruff', 'format', '--check']);
runServerCommand(['-m', 'ruff', 'check']);
runServerCommand(['-m', 'vulture']);
runServerCommand(['-m', 'mypy']);
runServerCommand(['.venv/bin/lint-imports']);
runServerCommand(['-m', 'dev.check_migrations']);
