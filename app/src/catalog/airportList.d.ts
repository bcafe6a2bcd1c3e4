// Declared, because inferring a type from 11,000 records would slow every check.
declare module '@checkride/content/airports.json' {
  const list: import('@checkride/core/airports').AirportList;
  export default list;
}
