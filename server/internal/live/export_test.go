package live

var GetRoundDelay = getRoundDelay
