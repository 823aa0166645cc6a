import type { Details, Fact, Slot } from './facts';

const SLOT_DETAILS = ['part', 'seats', 'audience', 'meantFor', 'bookingHref'] as const;

function slotOf(fact: Fact): Slot | undefined {
  return fact.kind === 'details' ? fact.details.slots?.[0] : undefined;
}

/**
 * Gives a time what is said of it alone: in a sentence with several times, what stands by each,
 * and in a block or undated sentence with one time, everything.
 */
export function bindToSlots(facts: Fact[], within: 'sentence' | 'block'): Fact[] {
  if (facts.length < 2) return facts;
  const slots = facts.map(slotOf).filter((slot) => slot !== undefined);
  const dateCount = facts.filter(({ kind }) => kind === 'days').length;
  if (within === 'block' ? slots.length !== 1 : slots.length <= dateCount) return facts;

  let passed = 0;
  return facts.map((fact) => {
    if (slotOf(fact)) passed += 1;
    if (fact.kind !== 'details' || fact.details.slots) return fact;
    const details = { ...fact.details };
    for (const key of SLOT_DETAILS) {
      const slot = details[key] && ownerOf(key, facts, slots, passed);
      if (!slot) continue;
      slot.details = { [key]: details[key], ...slot.details };
      if (key === 'part' || key === 'seats' || key === 'meantFor') delete details[key];
    }
    return { kind: 'details', details };
  });
}

/** The slot that a detail belongs to, when `passed` of them stand before it. */
function ownerOf(key: keyof Details, facts: Fact[], slots: Slot[], passed: number): Slot | undefined {
  if (slots.length === 1) return slots[0];
  const places = facts.flatMap((fact, at) => (fact.kind === 'details' && fact.details[key] ? at : []));
  if (key === 'meantFor' && places.length === 1) return undefined;
  const leads = key === 'part' || (places.length === slots.length && (places[0] ?? 0) < facts.findIndex(slotOf));
  return slots[leads ? passed : passed - 1];
}

/** The times that are booked apart. The steps of one programme count as a single time. */
export function separateSlots(slots: readonly Slot[]): readonly Slot[] {
  const [first] = slots;
  if (!first || slots.length === 1) return slots;
  const apart = slots.filter(
    ({ isDescribed, details }) => !isDescribed || details.seats || details.part?.includes('の'),
  );
  if (apart.length > 0) return apart;
  const { part: _part, ...details }: Details = first.details;
  return [{ ...first, until: slots.at(-1)?.until ?? null, details }];
}
