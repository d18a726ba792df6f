export { default as listSuggestions } from './listSuggestions';
