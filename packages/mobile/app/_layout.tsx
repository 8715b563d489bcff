export { AppShell as default } from '../src/components/shell/AppShell';
