export { default as aircraft } from '@checkride/content/aircraft/cessna-162/aircraft.json' with { type: 'json' };
