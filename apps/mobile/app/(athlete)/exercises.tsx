export { ExercisesScreen as default } from '@/screens/exercises/ExercisesScreen';
