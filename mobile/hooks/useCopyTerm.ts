import { useServices } from "../contexts/ServicesContext";

/** `copyTerm` resolves to false if the clipboard refused the term. */
export function useCopyTerm(): { copyTerm(term: string): Promise<boolean> } {
  const { clipboard } = useServices();
  return {
    copyTerm: (term) =>
      clipboard.copyText(term).then(
        () => true,
        () => false
      ),
  };
}
