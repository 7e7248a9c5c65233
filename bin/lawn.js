#!/usr/bin/env node
import { launch } from './launcher/launch.js';

await launch('lawn', process.argv.slice(2));
