import aircraftEmergencyProcedures from '@checkride/content/aircraft/cessna-162/oral/emergency-procedures.json' with { type: 'json' };
import aircraftNormalProcedures from '@checkride/content/aircraft/cessna-162/oral/normal-procedures.json' with { type: 'json' };
import aircraftSystems from '@checkride/content/aircraft/cessna-162/oral/systems.json' with { type: 'json' };
import airportOperations from '@checkride/content/oral/airport-operations.json' with { type: 'json' };
import airspace from '@checkride/content/oral/airspace.json' with { type: 'json' };
import airworthiness from '@checkride/content/oral/airworthiness.json' with { type: 'json' };
import checkride from '@checkride/content/oral/checkride.json' with { type: 'json' };
import crossCountry from '@checkride/content/oral/cross-country.json' with { type: 'json' };
import emergenciesAndSurvival from '@checkride/content/oral/emergencies-and-survival.json' with { type: 'json' };
import enginesAndInstruments from '@checkride/content/oral/engines-and-instruments.json' with { type: 'json' };
import humanFactors from '@checkride/content/oral/human-factors.json' with { type: 'json' };
import nightFlying from '@checkride/content/oral/night-flying.json' with { type: 'json' };
import performance from '@checkride/content/oral/performance.json' with { type: 'json' };
import pilotQualifications from '@checkride/content/oral/pilot-qualifications.json' with { type: 'json' };
import principlesOfFlight from '@checkride/content/oral/principles-of-flight.json' with { type: 'json' };
import weatherReports from '@checkride/content/oral/weather-reports.json' with { type: 'json' };
import weatherTheory from '@checkride/content/oral/weather-theory.json' with { type: 'json' };
import type { BuiltInDeck } from '@checkride/core/content';

/**
 * The Oral Exam decks, in about the order that an examiner takes their subjects.
 * Importing JSON widens `appliesTo` to a string; the content tests check every deck's schema.
 */
export const oralDecks = [
  pilotQualifications,
  airworthiness,
  weatherReports,
  weatherTheory,
  crossCountry,
  airspace,
  performance,
  enginesAndInstruments,
  humanFactors,
  principlesOfFlight,
  airportOperations,
  nightFlying,
  emergenciesAndSurvival,
  checkride,
  aircraftSystems,
  aircraftNormalProcedures,
  aircraftEmergencyProcedures,
] as BuiltInDeck[];
