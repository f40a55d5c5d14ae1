- headword: ἑτερότης
  rank: 6888
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑτερότητος
  senses:
    - différence, altérité
- headword: ἐκφύσησις
  rank: 6891
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκφυσήσεως
  senses:
    - expiration, souffle
- headword: λεύκη
  rank: 6894
  partOfSpeech: noun
  gender: feminine
  principalParts: λεύκης
  senses:
    - peuplier blanc
    - tache blanche de la peau
- headword: ἐκσῴζω
  rank: 6895
  partOfSpeech: verb
  senses:
    - sauver, tirer du danger
- headword: παρθενικός
  rank: 6896
  partOfSpeech: adjective
  principalParts: παρθενική, παρθενικόν
  senses:
    - de jeune fille, virginal
- headword: ἀναρρίπτω
  rank: 6897
  partOfSpeech: verb
  senses:
    - lancer en l'air
    - risquer
- headword: ἁμός
  rank: 6900
  partOfSpeech: adjective
  principalParts: ἁμή, ἁμόν
  senses:
    - notre, mon (en poésie)
- headword: κυρτόω
  rank: 6901
  partOfSpeech: verb
  senses:
    - courber, bomber
- headword: ἔμπλεος
  rank: 6902
  partOfSpeech: adjective
  principalParts: ἐμπλέα, ἔμπλεον
  senses:
    - plein, rempli
- headword: λωβάομαι
  rank: 6903
  partOfSpeech: verb
  senses:
    - outrager, mutiler
- headword: μαιμάω
  rank: 6905
  partOfSpeech: verb
  senses:
    - désirer ardemment, frémir d'impatience
- headword: ἀνίκητος
  rank: 6907
  partOfSpeech: adjective
  principalParts: ἀνίκητον
  senses:
    - invaincu, invincible
- headword: νεογνός
  rank: 6909
  partOfSpeech: adjective
  principalParts: νεογνόν
  senses:
    - nouveau-né
- headword: αὐλών
  rank: 6910
  partOfSpeech: noun
  gender: masculine
  principalParts: αὐλῶνος
  senses:
    - vallon, défilé
    - canal
- headword: ληνός
  rank: 6911
  partOfSpeech: noun
  gender: feminine
  principalParts: ληνοῦ
  senses:
    - pressoir, cuve
- headword: μεσόω
  rank: 6913
  partOfSpeech: verb
  senses:
    - être au milieu
- headword: ἔφεδρος
  rank: 6915
  partOfSpeech: adjective
  principalParts: ἔφεδρον
  senses:
    - qui attend son tour, en réserve
    - assis sur
- headword: νοτερός
  rank: 6916
  partOfSpeech: adjective
  principalParts: νοτερά, νοτερόν
  senses:
    - humide
- headword: ἀλιτήριος
  rank: 6917
  partOfSpeech: adjective
  principalParts: ἀλιτήριον
  senses:
    - criminel, sacrilège
- headword: προξενέω
  rank: 6919
  partOfSpeech: verb
  senses:
    - être l'hôte public d'une cité
    - procurer
- headword: ἐπονείδιστος
  rank: 6920
  partOfSpeech: adjective
  principalParts: ἐπονείδιστον
  senses:
    - honteux, blâmable
- headword: ἐκπλήγνυμι
  rank: 6921
  partOfSpeech: verb
  senses:
    - frapper de stupeur (variante de ἐκπλήσσω)
- headword: ἱκετηρία
  rank: 6922
  partOfSpeech: noun
  gender: feminine
  principalParts: ἱκετηρίας
  senses:
    - rameau de suppliant
    - supplication
- headword: ὁμομήτριος
  rank: 6923
  partOfSpeech: adjective
  principalParts: ὁμομητρία, ὁμομήτριον
  senses:
    - né de la même mère
- headword: διακινέω
  rank: 6924
  partOfSpeech: verb
  senses:
    - remuer, agiter
- headword: προσκόπτω
  rank: 6925
  partOfSpeech: verb
  senses:
    - heurter, trébucher
    - offenser
- headword: περιεργάζομαι
  rank: 6926
  partOfSpeech: verb
  senses:
    - prendre une peine inutile
    - se mêler des affaires d'autrui
- headword: συνέψω
  rank: 6927
  partOfSpeech: verb
  senses:
    - faire cuire ensemble
- headword: δυσεντερικός
  rank: 6928
  partOfSpeech: adjective
  principalParts: δυσεντερική, δυσεντερικόν
  senses:
    - atteint de dysenterie
  descendants: [dysentérique]
- headword: ἀλφός
  rank: 6929
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀλφοῦ
  senses:
    - dartre blanche
- headword: ποδαγρικός
  rank: 6930
  partOfSpeech: adjective
  principalParts: ποδαγρική, ποδαγρικόν
  senses:
    - goutteux
- headword: μεσεντέριον
  rank: 6931
  partOfSpeech: noun
  gender: neuter
  principalParts: μεσεντερίου
  senses:
    - mésentère (membrane de l'intestin)
  descendants: [mésentère]
- headword: περιπλάσσω
  rank: 6933
  partOfSpeech: verb
  senses:
    - enduire tout autour
- headword: ἀποπλανάω
  rank: 6934
  partOfSpeech: verb
  senses:
    - égarer, détourner
- headword: σπιθαμιαῖος
  rank: 6935
  partOfSpeech: adjective
  principalParts: σπιθαμιαία, σπιθαμιαῖον
  senses:
    - long d'un empan
- headword: συμβουλία
  rank: 6936
  partOfSpeech: noun
  gender: feminine
  principalParts: συμβουλίας
  senses:
    - conseil, avis
- headword: διασημαίνω
  rank: 6937
  partOfSpeech: verb
  senses:
    - indiquer clairement
- headword: περίψυξις
  rank: 6938
  partOfSpeech: noun
  gender: feminine
  principalParts: περιψύξεως
  senses:
    - refroidissement
- headword: δημιουργία
  rank: 6939
  partOfSpeech: noun
  gender: feminine
  principalParts: δημιουργίας
  senses:
    - fabrication, création
    - métier
  descendants: [démiurgie]
- headword: ἀνύποπτος
  rank: 6940
  partOfSpeech: adjective
  principalParts: ἀνύποπτον
  senses:
    - non suspect
    - sans soupçon
- headword: καταδεής
  rank: 6941
  partOfSpeech: adjective
  principalParts: καταδεές
  senses:
    - insuffisant, inférieur
    - pauvre
- headword: ἀλογία
  rank: 6942
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀλογίας
  senses:
    - déraison, absurdité
    - indifférence
- headword: ἀλλοτριόω
  rank: 6943
  partOfSpeech: verb
  senses:
    - rendre étranger, aliéner
- headword: συνηγορία
  rank: 6944
  partOfSpeech: noun
  gender: feminine
  principalParts: συνηγορίας
  senses:
    - plaidoyer, défense
- headword: ἰσοταχής
  rank: 6945
  partOfSpeech: adjective
  principalParts: ἰσοταχές
  senses:
    - de même vitesse
- headword: ἀερώδης
  rank: 6946
  partOfSpeech: adjective
  principalParts: ἀερῶδες
  senses:
    - aérien, semblable à l'air
- headword: συγκαταδύνω
  rank: 6947
  partOfSpeech: verb
  senses:
    - se coucher en même temps (en parlant d'un astre)
- headword: ἐκπορνεύω
  rank: 6949
  partOfSpeech: verb
  senses:
    - se prostituer
  isRestricted: true
- headword: ἐπισκοπή
  rank: 6950
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπισκοπῆς
  senses:
    - visite, inspection
    - charge d'évêque
- headword: περιπνευμονικός
  rank: 6953
  partOfSpeech: adjective
  principalParts: περιπνευμονική, περιπνευμονικόν
  senses:
    - atteint d'une inflammation des poumons
- headword: πατρώϊος
  rank: 6954
  partOfSpeech: adjective
  principalParts: πατρωΐη, πατρώϊον
  senses:
    - paternel, ancestral (forme épique de πατρῷος)
- headword: ἀλωή
  rank: 6955
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀλωῆς
  senses:
    - aire à battre le blé
    - verger, vignoble
- headword: κατανεύω
  rank: 6958
  partOfSpeech: verb
  senses:
    - faire signe que oui, promettre
- headword: ὑψοῦ
  rank: 6959
  partOfSpeech: adverb
  senses:
    - en haut
- headword: ἐγκρύπτω
  rank: 6960
  partOfSpeech: verb
  senses:
    - cacher dans
- headword: σίνομαι
  rank: 6961
  partOfSpeech: verb
  senses:
    - nuire, ravager
- headword: λευκώλενος
  rank: 6962
  partOfSpeech: adjective
  principalParts: λευκώλενον
  senses:
    - aux bras blancs
- headword: ἀσπαίρω
  rank: 6963
  partOfSpeech: verb
  senses:
    - palpiter, se débattre
- headword: λήϊον
  rank: 6964
  partOfSpeech: noun
  gender: neuter
  principalParts: ληΐου
  senses:
    - champ de blé, moisson sur pied
- headword: ἐξαγορεύω
  rank: 6965
  partOfSpeech: verb
  senses:
    - révéler, avouer
- headword: ἐπορούω
  rank: 6968
  partOfSpeech: verb
  senses:
    - s'élancer sur
- headword: δειδίσσομαι
  rank: 6969
  partOfSpeech: verb
  senses:
    - effrayer
    - avoir peur
- headword: ζωγρέω
  rank: 6970
  partOfSpeech: verb
  senses:
    - prendre vivant, faire prisonnier
- headword: ἀοίδιμος
  rank: 6971
  partOfSpeech: adjective
  principalParts: ἀοίδιμον
  senses:
    - chanté, célèbre
- headword: ἐξανύω
  rank: 6972
  partOfSpeech: verb
  senses:
    - accomplir, achever
- headword: πάταγος
  rank: 6974
  partOfSpeech: noun
  gender: masculine
  principalParts: πατάγου
  senses:
    - fracas
- headword: ἐναγής
  rank: 6976
  partOfSpeech: adjective
  principalParts: ἐναγές
  senses:
    - maudit, souillé d'un sacrilège
- headword: ἀγνωμοσύνη
  rank: 6978
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγνωμοσύνης
  senses:
    - manque de jugement
    - dureté, ingratitude
- headword: λίνεος
  rank: 6979
  partOfSpeech: adjective
  principalParts: λινέα, λίνεον
  senses:
    - de lin
- headword: φιλόφρων
  rank: 6980
  partOfSpeech: adjective
  principalParts: φιλόφρον
  senses:
    - bienveillant, amical
- headword: προστρίβω
  rank: 6981
  partOfSpeech: verb
  senses:
    - frotter contre
    - infliger, imputer (au moyen)
- headword: μαλθάσσω
  rank: 6982
  partOfSpeech: verb
  senses:
    - amollir, adoucir
- headword: κομπάζω
  rank: 6983
  partOfSpeech: verb
  senses:
    - se vanter
- headword: ἄσπονδος
  rank: 6984
  partOfSpeech: adjective
  principalParts: ἄσπονδον
  senses:
    - sans trêve, implacable
- headword: ἐντρυφάω
  rank: 6987
  partOfSpeech: verb
  senses:
    - faire ses délices de
    - se jouer de
- headword: ἐγκλείω
  rank: 6989
  partOfSpeech: verb
  senses:
    - enfermer
- headword: συντρέφω
  rank: 6991
  partOfSpeech: verb
  senses:
    - élever ensemble
- headword: ἐνθουσιάω
  rank: 6992
  partOfSpeech: verb
  senses:
    - être inspiré par un dieu, être transporté
- headword: περαιτέρω
  rank: 6993
  partOfSpeech: adverb
  senses:
    - plus loin, au-delà
- headword: ἀγμός
  rank: 6994
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀγμοῦ
  senses:
    - fracture
    - escarpement
- headword: ἐπισκιάζω
  rank: 6995
  partOfSpeech: verb
  senses:
    - couvrir d'ombre
- headword: πετρώδης
  rank: 6996
  partOfSpeech: adjective
  principalParts: πετρῶδες
  senses:
    - rocheux, pierreux
- headword: ἑπτακισχίλιοι
  rank: 6998
  partOfSpeech: numeral
  senses:
    - sept mille
- headword: ὁμοιότροπος
  rank: 6999
  partOfSpeech: adjective
  principalParts: ὁμοιότροπον
  senses:
    - de même caractère, semblable
- headword: φάσσα
  rank: 7001
  partOfSpeech: noun
  gender: feminine
  principalParts: φάσσης
  senses:
    - pigeon ramier
- headword: ἀπομάσσω
  rank: 7002
  partOfSpeech: verb
  senses:
    - essuyer
    - prendre l'empreinte de (au moyen)
- headword: ἐπικρίνω
  rank: 7004
  partOfSpeech: verb
  senses:
    - décider, juger
- headword: ἑλώδης
  rank: 7005
  partOfSpeech: adjective
  principalParts: ἑλῶδες
  senses:
    - marécageux
- headword: ἀνακαθαίρω
  rank: 7006
  partOfSpeech: verb
  senses:
    - nettoyer, déblayer
- headword: ἀποφράσσω
  rank: 7008
  partOfSpeech: verb
  senses:
    - boucher, barrer
- headword: πνευματόω
  rank: 7009
  partOfSpeech: verb
  senses:
    - changer en souffle
    - gonfler d'air
- headword: ἰθυωρίη
  rank: 7011
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰθυωρίης
  senses:
    - ligne droite, alignement (en ionien)
- headword: πνίξ
  rank: 7013
  partOfSpeech: noun
  gender: feminine
  principalParts: πνιγός
  senses:
    - étouffement, suffocation
- headword: σχολαῖος
  rank: 7015
  partOfSpeech: adjective
  principalParts: σχολαία, σχολαῖον
  senses:
    - lent, qui prend son temps
- headword: ἐγγίων
  rank: 7016
  partOfSpeech: adjective
  principalParts: ἔγγιον
  senses:
    - plus proche
- headword: σκῆνος
  rank: 7017
  partOfSpeech: noun
  gender: neuter
  principalParts: σκήνους
  senses:
    - corps (comme demeure de l'âme)
- headword: ἰσότιμος
  rank: 7018
  partOfSpeech: adjective
  principalParts: ἰσότιμον
  senses:
    - égal en honneur, de même valeur
- headword: ἀντιγράφω
  rank: 7019
  partOfSpeech: verb
  senses:
    - répondre par écrit
- headword: παμπληθής
  rank: 7022
  partOfSpeech: adjective
  principalParts: παμπληθές
  senses:
    - très nombreux
- headword: ἀποδειλιάω
  rank: 7024
  partOfSpeech: verb
  senses:
    - perdre courage, reculer par peur
