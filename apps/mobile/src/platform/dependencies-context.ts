import { createRequiredContext } from '../state/required-context';
import type { AppDependencies } from './app-dependencies';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('Dependencies');
