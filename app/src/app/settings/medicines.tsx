export { MedicinesScreen as default } from '@/features/medicines/MedicinesScreen';
