const ARTICLES_AND_PRONOUNS = `a an the this that these those i me my you your he him his she her
  it its we us our they them their one one's oneself someone someone's somebody something who whom
  whose which what some any each no not`;
const PARTICLES = `about above across after against along among around as at away back before
  behind below between by down for forth from in into of off on onto out over through to toward
  under up upon with within without`;
const CONJUNCTIONS = "and or but nor if than then so because while when where why how there";
const AUXILIARIES = `be am is are was were been being have has had do does did can could may might
  must shall should will would`;

function splitWords(text: string): string[] {
  return text.split(/\s+/);
}

const PARTICLE_SET = new Set(splitWords(PARTICLES));
const STOP_WORDS = new Set(
  [ARTICLES_AND_PRONOUNS, PARTICLES, CONJUNCTIONS, AUXILIARIES].flatMap(splitWords)
);

/** True for a closed-class word, which carries grammar rather than content. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** True for a preposition or an adverb that forms phrasal verbs. */
export function isParticle(word: string): boolean {
  return PARTICLE_SET.has(word);
}
