export { PersonalityScreen as default } from '@/features/personality/PersonalityScreen';
