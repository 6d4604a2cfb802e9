id: enhanced-1
title: Enhanced Test 1
format: enhanced
compositeSubjects: [english, math, reading]
optionalSubjects: [science]
sections:
  - { subject: english, timeLimitSec: 2100 }
  - { subject: math, timeLimitSec: 3000, breakAfterSec: 600 }
  - { subject: reading, timeLimitSec: 2400 }
  - { subject: science, timeLimitSec: 2400 }
scaleTables:
  english: [1, 2, 3, 4, 5, 6, 7, 7, 8, 9, 9, 10, 11, 11, 12, 13, 13, 14, 15, 15, 16, 17, 18, 19, 20, 21, 21, 22, 23, 23, 24, 25, 26, 27, 28, 30, 31, 32, 34, 35, 36]
  math: [1, 4, 6, 7, 9, 10, 12, 12, 13, 13, 14, 14, 15, 15, 16, 16, 17, 17, 17, 18, 19, 19, 20, 21, 22, 23, 24, 25, 25, 26, 27, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 36]
  reading: [1, 3, 5, 6, 7, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 20, 21, 22, 23, 24, 25, 26, 28, 30, 31, 34, 35, 36]
  science: [1, 3, 5, 6, 7, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 19, 20, 21, 22, 23, 23, 24, 25, 25, 26, 27, 27, 28, 30, 31, 32, 34, 35, 36]
