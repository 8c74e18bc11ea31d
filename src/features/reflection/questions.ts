/** Each suits a novel and a work of non-fiction alike, and assumes nothing about the chapter. */
const QUESTIONS = [
  'What stayed with you from this chapter?',
  'Where did you find yourself slowing down, and why?',
  'What did this chapter remind you of in your own life?',
  'Which sentence would you like to remember a year from now?',
  'What did you find hardest to agree with?',
  'Who would you like to talk to about this chapter?',
  'What do you understand now that you didn’t before?',
  'What surprised you, even slightly?',
  'If you could ask the author one thing, what would it be?',
  'How do you feel now, compared with when you sat down?',
  'What here felt true?',
  'What was left unsaid?',
  'Would you have read this differently ten years ago?',
  'What question are you carrying into the next chapter?',
  'Whose point of view is missing from these pages?',
  'What made you uncomfortable, and what might that tell you?',
  'Is there something here you would like to try, or to stop doing?',
  'What did you assume at the start that you now doubt?',
  'Which image from this chapter can you still see?',
  'What would you tell a friend this chapter was really about?',
  'What in these pages do you admire?',
  'Where did your mind wander while you read?',
  'What does this chapter make you grateful for?',
  'What would you defend here, if someone argued against it?',
] as const;

export const CLOSING_QUESTION = 'What will you carry with you from this book?';
export const RESURFACED_QUESTION = 'What do you make of this now?';

/** Consecutive days go through every question before one repeats. */
export function selectQuestion(dayNumber: number): string {
  return QUESTIONS[dayNumber % QUESTIONS.length] ?? QUESTIONS[0];
}
