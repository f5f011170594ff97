export interface Credit {
  name: string;
  description: string;
  license: string;
}

export const CREDIT_SECTIONS: readonly { title: string; credits: readonly Credit[] }[] = [
  {
    title: "Words and meanings",
    credits: [
      { name: "WordNet 3.1", description: "Princeton University", license: "WordNet licence" },
    ],
  },
];
