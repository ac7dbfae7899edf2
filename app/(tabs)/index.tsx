export { HomeScreen as default } from '@/components/inbox/home-screen';
