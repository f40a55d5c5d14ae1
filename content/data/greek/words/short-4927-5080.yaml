- headword: καταφαίνω
  rank: 4927
  partOfSpeech: verb
  senses:
    - montrer
    - apparaître clairement (au passif)
- headword: συναρπάζω
  rank: 4928
  partOfSpeech: verb
  senses:
    - saisir, emporter
- headword: προσίστημι
  rank: 4929
  partOfSpeech: verb
  senses:
    - placer contre
    - se présenter, déplaire (au moyen)
- headword: καθαρμός
  rank: 4931
  partOfSpeech: noun
  gender: masculine
  principalParts: καθαρμοῦ
  senses:
    - purification, expiation
- headword: σκήνωμα
  rank: 4932
  partOfSpeech: noun
  gender: neuter
  principalParts: σκηνώματος
  senses:
    - tente, demeure
- headword: περίβολος
  rank: 4934
  partOfSpeech: noun
  gender: masculine
  principalParts: περιβόλου
  senses:
    - enceinte, enclos
  descendants: [péribole]
- headword: ἀπελεύθερος
  rank: 4935
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀπελευθέρου
  senses:
    - affranchi
- headword: περικόπτω
  rank: 4936
  partOfSpeech: verb
  senses:
    - rogner, mutiler
    - piller
  descendants: [péricope]
- headword: περιπλέω
  rank: 4937
  partOfSpeech: verb
  senses:
    - faire le tour en bateau
  descendants: [périple]
- headword: κύησις
  rank: 4938
  partOfSpeech: noun
  gender: feminine
  principalParts: κυήσεως
  senses:
    - grossesse, gestation
- headword: ἀδοξία
  rank: 4939
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀδοξίας
  senses:
    - mauvaise réputation, obscurité
- headword: ὀστρακόδερμος
  rank: 4942
  partOfSpeech: adjective
  principalParts: ὀστρακόδερμον
  senses:
    - à coquille, à carapace
  descendants: [ostracoderme]
- headword: ὑπατεύω
  rank: 4943
  partOfSpeech: verb
  senses:
    - être consul
- headword: ἀπάνευθε
  rank: 4944
  partOfSpeech: adverb
  senses:
    - au loin, à l'écart
- headword: φαίδιμος
  rank: 4946
  partOfSpeech: adjective
  principalParts: φαίδιμον
  senses:
    - brillant, illustre
- headword: τῆμος
  rank: 4948
  partOfSpeech: adverb
  senses:
    - alors, à ce moment
- headword: ἰθύς
  rank: 4952
  partOfSpeech: adjective
  principalParts: ἰθεῖα, ἰθύ
  senses:
    - droit, direct
    - juste
- headword: ἀνάλωμα
  rank: 4953
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀναλώματος
  senses:
    - dépense
- headword: ποι
  rank: 4954
  partOfSpeech: adverb
  senses:
    - quelque part (avec mouvement)
- headword: συντετραίνω
  rank: 4955
  partOfSpeech: verb
  senses:
    - faire communiquer en perçant
- headword: μεταμέλομαι
  rank: 4956
  partOfSpeech: verb
  senses:
    - regretter, se repentir
- headword: ἀνάστατος
  rank: 4958
  partOfSpeech: adjective
  principalParts: ἀνάστατον
  senses:
    - chassé de chez soi
    - ruiné, dévasté
- headword: ὑπασπιστής
  rank: 4961
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑπασπιστοῦ
  senses:
    - porte-bouclier, écuyer
    - soldat de la garde
  descendants: [hypaspiste]
- headword: ἰσχάς
  rank: 4962
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰσχάδος
  senses:
    - figue sèche
- headword: μνημόσυνον
  rank: 4963
  partOfSpeech: noun
  gender: neuter
  principalParts: μνημοσύνου
  senses:
    - souvenir, mémorial
- headword: εἰσπνέω
  rank: 4965
  partOfSpeech: verb
  senses:
    - inspirer, aspirer
- headword: ἐνδιατρίβω
  rank: 4966
  partOfSpeech: verb
  senses:
    - passer son temps à, s'attarder
- headword: κινδυνώδης
  rank: 4967
  partOfSpeech: adjective
  principalParts: κινδυνῶδες
  senses:
    - dangereux
- headword: ὑπεράνω
  rank: 4969
  partOfSpeech: preposition
  senses:
    - au-dessus
- headword: θρασύτης
  rank: 4971
  partOfSpeech: noun
  gender: feminine
  principalParts: θρασύτητος
  senses:
    - audace, témérité
- headword: εὐκίνητος
  rank: 4972
  partOfSpeech: adjective
  principalParts: εὐκίνητον
  senses:
    - mobile, agile
- headword: ἀποτίκτω
  rank: 4973
  partOfSpeech: verb
  senses:
    - mettre au monde, pondre
- headword: παρακαταθήκη
  rank: 4974
  partOfSpeech: noun
  gender: feminine
  principalParts: παρακαταθήκης
  senses:
    - dépôt, bien confié
- headword: κυκλόθεν
  rank: 4975
  partOfSpeech: adverb
  senses:
    - tout autour
- headword: δημηγορία
  rank: 4976
  partOfSpeech: noun
  gender: feminine
  principalParts: δημηγορίας
  senses:
    - discours au peuple, harangue
- headword: μεθόριος
  rank: 4978
  partOfSpeech: adjective
  principalParts: μεθορία, μεθόριον
  senses:
    - frontalier, limitrophe
- headword: εὐλογητός
  rank: 4980
  partOfSpeech: adjective
  principalParts: εὐλογητή, εὐλογητόν
  senses:
    - béni
- headword: μονονού
  rank: 4981
  partOfSpeech: adverb
  senses:
    - presque, peu s'en faut
- headword: καταφύομαι
  rank: 4982
  partOfSpeech: verb
  morphology: { corpusLemma: καταφύω }
  senses:
    - s'insérer, s'implanter
- headword: μετόπισθε
  rank: 4984
  partOfSpeech: adverb
  senses:
    - par-derrière
    - ensuite
- headword: νευρά
  rank: 4986
  partOfSpeech: noun
  gender: feminine
  principalParts: νευρᾶς
  senses:
    - corde d'arc
- headword: διέχω
  rank: 4987
  partOfSpeech: verb
  senses:
    - être distant
    - tenir séparé
- headword: πόντιος
  rank: 4988
  partOfSpeech: adjective
  principalParts: ποντία, πόντιον
  senses:
    - marin, de la mer
- headword: συλλήβδην
  rank: 4989
  partOfSpeech: adverb
  senses:
    - en somme, en bloc
- headword: σύνοικος
  rank: 4991
  partOfSpeech: adjective
  principalParts: σύνοικον
  senses:
    - qui habite avec
- headword: ἰού
  rank: 4993
  partOfSpeech: interjection
  senses:
    - hélas !, oh !
- headword: συνοικίζω
  rank: 4998
  partOfSpeech: verb
  senses:
    - réunir en une cité
    - peupler
    - donner en mariage
  descendants: [synœcisme]
- headword: συνδοκέω
  rank: 4999
  partOfSpeech: verb
  senses:
    - sembler bon aussi
- headword: καταδουλόω
  rank: 5000
  partOfSpeech: verb
  senses:
    - asservir
- headword: γειτνιάω
  rank: 5001
  partOfSpeech: verb
  senses:
    - être voisin
- headword: δυναστεύω
  rank: 5004
  partOfSpeech: verb
  senses:
    - exercer le pouvoir, dominer
- headword: ἀπύρετος
  rank: 5007
  partOfSpeech: adjective
  principalParts: ἀπύρετον
  senses:
    - sans fièvre
  descendants: [apyrétique]
- headword: σύμφυσις
  rank: 5009
  partOfSpeech: noun
  gender: feminine
  principalParts: συμφύσεως
  senses:
    - soudure, union naturelle
  descendants: [symphyse]
- headword: ἐπιγάστριος
  rank: 5010
  partOfSpeech: adjective
  principalParts: ἐπιγάστριον
  senses:
    - situé sur le ventre
  descendants: [épigastre]
- headword: ὁμοειδής
  rank: 5012
  partOfSpeech: adjective
  principalParts: ὁμοειδές
  senses:
    - de même espèce, homogène
- headword: πολλαπλασιάζω
  rank: 5013
  partOfSpeech: verb
  senses:
    - multiplier
- headword: κατέναντι
  rank: 5014
  partOfSpeech: adverb
  senses:
    - en face de
- headword: βρίθω
  rank: 5017
  partOfSpeech: verb
  senses:
    - être lourd, être chargé
- headword: ὠδίνω
  rank: 5019
  partOfSpeech: verb
  senses:
    - souffrir les douleurs de l'accouchement
- headword: εὔκλεια
  rank: 5022
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐκλείας
  senses:
    - gloire, bonne renommée
- headword: ἐαρινός
  rank: 5023
  partOfSpeech: adjective
  principalParts: ἐαρινή, ἐαρινόν
  senses:
    - printanier
- headword: ἀνανεύω
  rank: 5024
  partOfSpeech: verb
  senses:
    - faire signe que non, refuser
    - relever la tête
- headword: αἰωρέω
  rank: 5028
  partOfSpeech: verb
  senses:
    - soulever, balancer
    - être suspendu (au passif)
- headword: χρηστήριον
  rank: 5029
  partOfSpeech: noun
  gender: neuter
  principalParts: χρηστηρίου
  senses:
    - oracle, siège d'un oracle
- headword: γηγενής
  rank: 5030
  partOfSpeech: adjective
  principalParts: γηγενές
  senses:
    - né de la terre
- headword: μηδαμοῦ
  rank: 5031
  partOfSpeech: adverb
  senses:
    - nulle part
- headword: τριακοστός
  rank: 5034
  partOfSpeech: adjective
  principalParts: τριακοστή, τριακοστόν
  senses:
    - trentième
- headword: εὕρημα
  rank: 5035
  partOfSpeech: noun
  gender: neuter
  principalParts: εὑρήματος
  senses:
    - découverte, invention
    - aubaine
- headword: προσνέμω
  rank: 5036
  partOfSpeech: verb
  senses:
    - attribuer, assigner
- headword: εὔλυτος
  rank: 5038
  partOfSpeech: adjective
  principalParts: εὔλυτον
  senses:
    - facile à délier
    - souple, relâché
- headword: τριώβολον
  rank: 5041
  partOfSpeech: noun
  gender: neuter
  principalParts: τριωβόλου
  senses:
    - pièce de trois oboles
  descendants: [triobole]
- headword: ἰσημερία
  rank: 5044
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰσημερίας
  senses:
    - équinoxe
- headword: μεταποιέω
  rank: 5045
  partOfSpeech: verb
  senses:
    - transformer
    - prétendre à (au moyen)
- headword: τελείωσις
  rank: 5047
  partOfSpeech: noun
  gender: feminine
  principalParts: τελειώσεως
  senses:
    - achèvement, accomplissement
- headword: συγκατατίθεμαι
  rank: 5048
  partOfSpeech: verb
  morphology: { corpusLemma: συγκατατίθημι }
  senses:
    - donner son assentiment, approuver
- headword: φιλομαθής
  rank: 5049
  partOfSpeech: adjective
  principalParts: φιλομαθές
  senses:
    - qui aime apprendre, studieux
- headword: ἰσορροπέω
  rank: 5051
  partOfSpeech: verb
  senses:
    - être en équilibre
- headword: ὀνειδισμός
  rank: 5052
  partOfSpeech: noun
  gender: masculine
  principalParts: ὀνειδισμοῦ
  senses:
    - reproche, outrage
- headword: ὑποζώννυμι
  rank: 5053
  partOfSpeech: verb
  senses:
    - ceindre par-dessous
- headword: μόδιος
  rank: 5054
  partOfSpeech: noun
  gender: masculine
  principalParts: μοδίου
  senses:
    - boisseau (mesure romaine)
- headword: χώομαι
  rank: 5055
  partOfSpeech: verb
  senses:
    - s'irriter, être en colère
- headword: κικλήσκω
  rank: 5056
  partOfSpeech: verb
  senses:
    - appeler, invoquer
    - nommer
- headword: ἰαίνω
  rank: 5057
  partOfSpeech: verb
  senses:
    - réchauffer
    - réjouir
- headword: ἄθυμος
  rank: 5060
  partOfSpeech: adjective
  principalParts: ἄθυμον
  senses:
    - découragé, sans ardeur
- headword: ἀκήρατος
  rank: 5061
  partOfSpeech: adjective
  principalParts: ἀκήρατον
  senses:
    - pur, intact
- headword: κωμάζω
  rank: 5062
  partOfSpeech: verb
  senses:
    - faire la fête, aller en cortège joyeux
- headword: καθιερόω
  rank: 5064
  partOfSpeech: verb
  senses:
    - consacrer
- headword: περιάπτω
  rank: 5067
  partOfSpeech: verb
  senses:
    - attacher autour
    - attribuer
- headword: εὔρυθμος
  rank: 5068
  partOfSpeech: adjective
  principalParts: εὔρυθμον
  senses:
    - bien rythmé, harmonieux
  descendants: [eurythmie]
- headword: ἐκτρίβω
  rank: 5069
  partOfSpeech: verb
  senses:
    - frotter, user
    - anéantir
- headword: ἐξομοιόω
  rank: 5070
  partOfSpeech: verb
  senses:
    - rendre semblable
- headword: ἀσύνετος
  rank: 5071
  partOfSpeech: adjective
  principalParts: ἀσύνετον
  senses:
    - inintelligent
    - inintelligible
- headword: διαδιδράσκω
  rank: 5072
  partOfSpeech: verb
  senses:
    - s'enfuir, échapper
- headword: τεσσαρακοστός
  rank: 5073
  partOfSpeech: adjective
  principalParts: τεσσαρακοστή, τεσσαρακοστόν
  senses:
    - quarantième
- headword: ἀποδοκιμάζω
  rank: 5074
  partOfSpeech: verb
  senses:
    - rejeter après examen, désapprouver
- headword: διαίτημα
  rank: 5075
  partOfSpeech: noun
  gender: neuter
  principalParts: διαιτήματος
  senses:
    - régime, alimentation
    - habitude de vie
- headword: περιπλευμονία
  rank: 5076
  partOfSpeech: noun
  gender: feminine
  principalParts: περιπλευμονίας
  senses:
    - inflammation des poumons
- headword: πικρία
  rank: 5077
  partOfSpeech: noun
  gender: feminine
  principalParts: πικρίας
  senses:
    - amertume
    - dureté
- headword: στοχασμός
  rank: 5078
  partOfSpeech: noun
  gender: masculine
  principalParts: στοχασμοῦ
  senses:
    - conjecture
- headword: μετονομάζω
  rank: 5080
  partOfSpeech: verb
  senses:
    - appeler d'un autre nom
