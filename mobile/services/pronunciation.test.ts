import { FakeSpeech } from "./fakes/fakeDevice";
import { pronounceTerm, selectEnglishVoice, SPEECH_TIMEOUT_MS } from "./pronunciation";

describe("selectEnglishVoice", () => {
  test("skips the iOS novelty voices", () => {
    const voice = selectEnglishVoice([
      { id: "com.apple.speech.synthesis.voice.BadNews", language: "en-US" },
      { id: "com.apple.eloquence.en-US.Grandpa", language: "en-US" },
      { id: "com.apple.voice.compact.en-GB.Daniel", language: "en-GB" },
    ]);
    expect(voice?.id).toBe("com.apple.voice.compact.en-GB.Daniel");
  });

  test("skips the Android voices that need a connection", () => {
    const voice = selectEnglishVoice([
      { id: "en-us-x-iob-network", language: "en-US" },
      { id: "en-us-x-iob-local", language: "en-US" },
    ]);
    expect(voice?.id).toBe("en-us-x-iob-local");
  });

  test("prefers en-US to another region", () => {
    const voice = selectEnglishVoice([
      { id: "australian", language: "en-AU" },
      { id: "american", language: "en-US" },
    ]);
    expect(voice?.id).toBe("american");
  });

  test("accepts any English voice as the last choice", () => {
    const voices = [{ id: "en-in-x-ene-network", language: "en-IN" }];
    expect(selectEnglishVoice(voices)).toBe(voices[0]);
  });
});

describe("pronounceTerm", () => {
  test("is unavailable without an English voice", async () => {
    const speech = new FakeSpeech();
    speech.voices = [{ id: "french", language: "fr-FR" }];
    expect(await pronounceTerm(speech, "avoid", 1)).toBe("unavailable");
    expect(speech.utterances).toEqual([]);
  });

  test("does not remember an empty voice list", async () => {
    const speech = new FakeSpeech();
    speech.voices = [];
    await pronounceTerm(speech, "avoid", 1);
    speech.voices = [{ id: "installed-later", language: "en" }];
    expect(await pronounceTerm(speech, "avoid", 1)).toBe("spoken");
  });

  test("is unavailable if the voice list rejects", async () => {
    const speech = new FakeSpeech();
    jest.spyOn(speech, "getVoices").mockRejectedValue(new Error("getVoices failed"));
    expect(await pronounceTerm(speech, "avoid", 1)).toBe("unavailable");
  });

  test("is unavailable if the utterance fails", async () => {
    const speech = new FakeSpeech();
    jest.spyOn(speech, "speak").mockRejectedValue(new Error("synthesis failed"));
    expect(await pronounceTerm(speech, "avoid", 1)).toBe("unavailable");
  });

  test.each(["getVoices", "speak"] as const)(
    "is unavailable if %s never settles",
    async (method) => {
      jest.useFakeTimers();
      const speech = new FakeSpeech();
      jest.spyOn(speech, method).mockReturnValue(new Promise<never>(() => {}));
      const outcome = pronounceTerm(speech, "avoid", 1);
      await jest.advanceTimersByTimeAsync(SPEECH_TIMEOUT_MS);
      expect(await outcome).toBe("unavailable");
    }
  );
});
