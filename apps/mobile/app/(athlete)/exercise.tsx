export { ExerciseScreen as default } from '@/screens/exercises/ExerciseScreen';
