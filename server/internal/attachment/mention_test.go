package attachment

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestListMentionedPages(t *testing.T) {
	for text, expected := range map[string][]int{
		"What about page 12?":                 {12},
		"Slide twelve is weak":                {12},
		"See p. 7":                            {7},
		"slide #4":                            {4},
		"the 3rd slide":                       {3},
		"page twenty-one":                     {21},
		"page one hundred and eighty":         {180},
		"page one eighty":                     {180},
		"On page twelve two things stand out": {12},
		"slides 3 to 5, 8 and 9":              {3, 4, 5, 8, 9},
		"pages 1-200":                         {1, 2, 3, 4, 5, 6},
		"Page 2 is fine, but page 9?":         {9, 2},
		"Was steht auf Seite 12?":             {12},
		"Die Seiten 3-4":                      {3, 4},
		"Что на странице 12?":                 {12},
		"第１２页写了什么":                            {12},
		"Our homepage 2 years ago":            nil,
		"The page often loads in 12 seconds":  nil,
		"I have a 40-page deck":               nil,
	} {
		t.Run(text, func(t *testing.T) {
			require.Equal(t, expected, listMentionedPages(text))
		})
	}
}
