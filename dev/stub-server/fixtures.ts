import type { LanguageCode, PartOfSpeech, Register } from "@akin/contract";

export interface SenseFixture {
  id: string;
  pos: PartOfSpeech;
  gloss: string;
  /** Comma-separated, in relevance order. The analogies rank below the synonyms. */
  synonyms: string;
  analogies: string;
}

export interface TermFixture {
  senses: SenseFixture[];
  translations: Partial<Record<LanguageCode, string>>;
  /** Square brackets mark the range to highlight. */
  examples: string[];
}

/** Terms that are not listed here are neutral. */
export const REGISTER_TERMS: Record<Exclude<Register, "neutral">, string> = {
  literary: "eschew, abjure, forswear, forbear, obviate, abrogate, evince, betoken, bespeak",
  familiar: "duck, give a miss, wriggle out of, cop out, ditch, show off, gig, dodge the bullet",
  slang: "skive, weasel out of, chicken out, blow off, ghost",
};

export const TERM_FIXTURES: Record<string, TermFixture> = {
  avoid: {
    senses: [
      {
        id: "avoid-v1",
        pos: "verb",
        gloss: "stay clear of; keep away from",
        synonyms: `evade, shun, dodge, sidestep, steer clear of, eschew, elude, duck, bypass,
          keep away from, circumvent, skirt, shy away from, stay away from, get around, shirk,
          abstain from, refrain from, give a wide berth, get out of, fight shy of, keep off,
          give a miss, wriggle out of, forswear, forbear, abjure, weasel out of, skive, cop out`,
        analogies: `escape, flee, ignore, hide from, shrink from, recoil from, withdraw, retreat,
          neglect, spurn, snub, shake off, slip away, ditch, blow off, chicken out, ghost, omit,
          skip, forgo, resist, decline, refuse, reject, renounce, disregard, overlook, parry,
          deflect, fend off, hedge, stall, put off, swerve, detour, back away, lie low, hold back,
          keep one's distance, dodge the bullet, turn away, pass up, leave alone, desist`,
      },
      {
        id: "avoid-v2",
        pos: "verb",
        gloss: "prevent from happening",
        synonyms: "prevent, avert, head off, ward off, stave off, forestall, preclude, obviate",
        analogies: "stop, deflect, hinder, thwart",
      },
      {
        id: "avoid-v3",
        pos: "verb",
        gloss: "declare invalid",
        synonyms: "annul, void, nullify, invalidate, quash, abrogate",
        analogies: "cancel, revoke",
      },
    ],
    translations: {
      fr: "éviter, esquiver, fuir, s'abstenir de",
      de: "vermeiden, meiden, ausweichen",
      es: "evitar, eludir, esquivar",
      ja: "避ける, 回避する",
    },
    examples: [
      "We left early to [avoid] the traffic.",
      "She has been [avoiding] her brother all week.",
      "The driver narrowly [avoided] a collision.",
    ],
  },
  show: {
    senses: [
      {
        id: "show-v1",
        pos: "verb",
        gloss: "make visible or noticeable",
        synonyms: `display, reveal, exhibit, present, expose, disclose, unveil, manifest, uncover,
          lay bare, evince, bring out, show off, flaunt, parade, betray, air, showcase`,
        analogies: "express, convey, indicate, point out, depict, portray, feature, highlight",
      },
      {
        id: "show-v2",
        pos: "verb",
        gloss: "establish the validity of something",
        synonyms: "demonstrate, prove, establish, indicate, confirm, reveal, bespeak, betoken",
        analogies: "illustrate, explain, attest, verify",
      },
      {
        id: "show-n1",
        pos: "noun",
        gloss: "a public performance or entertainment",
        synonyms: "performance, exhibition, display, spectacle, production, presentation, gig",
        analogies: "concert, play, programme, exhibit, parade",
      },
    ],
    translations: { fr: "montrer, spectacle, présenter", de: "zeigen, Vorstellung" },
    examples: ["[Show] me the way to the station.", "The [show] starts at eight."],
  },
  dodge: {
    senses: [
      {
        id: "dodge-v1",
        pos: "verb",
        gloss: "move quickly to get out of the way",
        synonyms: "evade, sidestep, duck, elude, avoid, parry, skirt",
        analogies: "swerve, veer, escape",
      },
    ],
    translations: { fr: "esquiver, éviter" },
    examples: [],
  },
};

/** What `/suggest` completes, most frequent first. */
export const COMPLETION_TERMS = `avoid, avoidance, avocado, avoidable, avow, avowed, avocation,
  show, should, short, shop, shower, show off, show up, showcase, dodge`;

export const SPELLING_CORRECTIONS: Record<string, string[]> = {
  avoyd: ["avoid", "avowed", "aloud"],
  shwo: ["show"],
};
