// First, because a schema reads this setting as it is made.
import './src/services/configureZod';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
