export { useSetupShown } from './useSetup';
