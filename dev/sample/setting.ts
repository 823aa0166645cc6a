/** When and where the sample is set. */
export interface SampleSetting {
  now: Date;
  /** The address of a school's site, ending in a slash. */
  siteOf: (schoolId: string) => string;
}

/** Today, with sites under a domain that is reserved for examples and so leads nowhere. */
export function usualSetting(): SampleSetting {
  return { now: new Date(), siteOf: (schoolId) => `https://${schoolId}.example/` };
}
