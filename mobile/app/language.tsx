export { LanguageSheet as default } from "../components/language/LanguageSheet";
