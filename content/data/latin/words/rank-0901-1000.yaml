- headword: quippe
  rank: 901
  partOfSpeech: adverb
  child: Car, bien sûr.
  senses:
    - car, en effet
    - bien sûr, assurément
    - puisque (quippe qui, quippe cum)
  etymology: De quid, neutre de quis, et de la particule -pe.
  etymons: [quis]
  related: [nam, enim, scilicet]

- headword: quemadmodum
  rank: 902
  partOfSpeech: adverb
  child: Comment, de quelle manière.
  senses:
    - comment, de quelle manière
    - comme, de même que
  etymology: De quem ad modum, « selon quelle manière », formé de qui, ad et modus.
  etymons: [qui, ad, modus]
  related: [quomodo, sicut, ut]

- headword: ultro
  rank: 903
  partOfSpeech: adverb
  child: Tout seul, sans qu'on le demande.
  senses:
    - spontanément, de soi-même
    - en outre, qui plus est
    - de part et d'autre (ultro citroque)
  etymology: De la famille de ultra, « au-delà ».
  etymons: [ultra]
  related: [ultra, sponte, invitus]

- headword: equidem
  rank: 904
  partOfSpeech: adverb
  child: Moi, en tout cas.
  senses:
    - pour ma part, quant à moi
    - certes, assurément
  etymology: Forme renforcée de quidem.
  etymons: [quidem]
  related: [quidem, certe, sane]

- headword: nemus
  rank: 905
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: nemor }
  child: Un bois, avec des arbres et des clairières.
  senses:
    - text: bois, forêt
      quotation:
        text: Consonat omne nemus strepitu collesque resultant.
        author: Virgile
        passage: Énéide, 8.305
        translation: Tout le bois résonne du vacarme, et les collines en renvoient l'écho.
    - bois sacré
  etymology: Apparenté au grec νέμος, « bois, pâturage ».
  etymons: [νέμος]
  related: [silva, lucus, arbor]

- headword: adsum
  rank: 906
  partOfSpeech: verb
  morphology: { model: sum, perfect: adfu/affu, supine: ad }
  child: Être là.
  senses:
    - text: être présent, être là
      quotation:
        text: Adsunt enim, qui haec non probent.
        author: Cicéron
        passage: Tusculanes, 1.76
        translation: Car il y a ici des gens qui n'approuvent pas cela.
    - text: assister, aider
      labels: [+ datif]
    - arriver, approcher
  etymology: De ad, « auprès », et sum, « être ».
  etymons: [ad, sum]
  related: [absum, praesens, intersum]

- headword: partim
  rank: 907
  partOfSpeech: adverb
  child: En partie, pas en entier.
  senses:
    - en partie
    - les uns… les autres (partim… partim)
  etymology: Ancien accusatif de pars, « partie ».
  etymons: [pars]
  related: [pars, omnino]

- headword: ripa
  rank: 908
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le bord d'une rivière.
  senses:
    - text: rive, berge
      quotation:
        text: Noviodunum erat oppidum Aeduorum ad ripas Ligeris opportuno loco positum.
        author: César
        passage: Guerre des Gaules, 7.55.1
        translation: Noviodunum était une place des Éduens, bien située sur les rives de la Loire.
    - text: rivage
      labels: [poétique]
  etymology: Peut-être d'une racine signifiant « déchirer ».
  descendants: [rive, rivière, arriver, rivage]
  related: [litus, flumen, amnis]

- headword: nuntius
  rank: 909
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Celui qui apporte un message.
  senses:
    - text: messager, envoyé
      quotation:
        text: Exit cum nuntio Crassus.
        author: César
        passage: Guerre des Gaules, 5.46.3
        translation: Crassus part avec le messager.
    - nouvelle, message
  etymology: Origine incertaine.
  descendants: [nonce, annonce]
  related: [nuntio, legatus, fama]

- headword: evenio
  rank: 910
  partOfSpeech: verb
  morphology: { model: audio, perfect: even, supine: event, passive: none }
  child: Arriver, se produire.
  senses:
    - text: arriver, se produire
      quotation:
        text: Id evenire ex causis pluribus video.
        author: Sénèque
        passage: Des bienfaits, 1.1.2
        translation: Je vois que cela arrive pour plusieurs raisons.
    - text: échoir (par le sort)
      labels: [+ datif]
    - aboutir, tourner (bien ou mal)
  etymology: "De ex et venio : « sortir, résulter »."
  etymons: [ex, venio]
  descendants: [événement, éventuel]
  related: [eventus, accido, contingo]

- headword: certamen
  rank: 911
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: certamin }
  child: Une lutte pour savoir qui est le meilleur.
  senses:
    - text: lutte, combat
      quotation:
        text: Facilius est se a certamine abstinere quam abducere.
        author: Sénèque
        passage: De la colère, 3.8.8
        translation: Il est plus facile de s'abstenir de la lutte que de s'en retirer.
    - concours, compétition
    - rivalité
  etymology: Du verbe certare, « rivaliser », de la famille de cerno.
  etymons: [cerno]
  related: [pugna, proelium, contendo]

- headword: fax
  rank: 912
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: fac }
  child: Un bâton qui brûle pour éclairer.
  senses:
    - text: torche, flambeau
      quotation:
        text: Ferte faces propere foedusque reposcite flammis.
        author: Virgile
        passage: Énéide, 12.573
        translation: Vite, apportez des torches et réclamez par les flammes le respect du traité.
    - text: flambeau nuptial ou funèbre, mariage
      labels: [poétique]
    - météore
  etymology: Origine incertaine.
  related: [flamma, lumen, ignis]

- headword: regius
  rank: 913
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui appartient au roi.
  senses:
    - text: royal, du roi
      quotation:
        text: Reserate clausos regii postes laris.
        author: Sénèque
        passage: Phèdre, 863
        translation: Ouvrez les portes closes de la demeure royale.
    - digne d'un roi, magnifique
    - tyrannique
  etymology: De rex, « roi ».
  etymons: [rex]
  related: [rex, regnum, regina]

- headword: obicio
  rank: 914
  partOfSpeech: verb
  morphology: { model: capio, perfect: objec, supine: object, variants: [objicio] }
  child: Jeter quelque chose devant quelqu'un.
  senses:
    - text: jeter devant, exposer à
      quotation:
        text: Nam Lysimachum aeque familiarem sibi leoni obiecit.
        author: Sénèque
        passage: De la colère, 3.17.2
        translation: Car il jeta devant un lion Lysimaque, qui lui était tout aussi proche.
    - opposer
    - reprocher, objecter
  etymology: De ob, « devant », et jacio, « jeter ».
  etymons: [ob, jacio]
  descendants: [objet, objecter, objection, objectif]
  related: [jacio, adicio, oppono]

- headword: repente
  rank: 915
  partOfSpeech: adverb
  child: Tout à coup.
  senses:
    - soudain, tout à coup
  etymology: De l'adjectif repens, « soudain », d'origine incertaine.
  related: [subito, statim, repentinus]

- headword: nuper
  rank: 916
  partOfSpeech: adverb
  morphology: { superlative: nuperrime }
  child: Il n'y a pas longtemps.
  senses:
    - récemment, naguère
  etymology: Sans doute de la famille de nunc et de novus.
  etymons: [nunc, novus]
  related: [modo, olim, recens]

- headword: foedus
  rank: 917
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: foeder }
  child: Un accord entre deux peuples qui promettent de s'entendre.
  senses:
    - text: traité, alliance
      quotation:
        text: Nullus amor populis, nec foedera sunto.
        author: Virgile
        passage: Énéide, 4.624
        translation: Qu'il n'y ait entre nos peuples ni amitié ni traités.
    - pacte, union
    - text: loi (de la nature)
      labels: [poétique]
  etymology: De la racine de fides, « confiance ».
  etymons: [fides]
  descendants: [fédération, fédéral, confédération]
  related: [fides, pax, societas]

- headword: iterum
  rank: 918
  partOfSpeech: adverb
  child: Une deuxième fois.
  senses:
    - de nouveau, pour la seconde fois
    - à plusieurs reprises (iterum atque iterum)
  etymology: Du thème de is, avec le suffixe d'opposition de alter.
  etymons: [is, alter]
  descendants: [réitérer, itératif]
  related: [rursus, semel, bis]

- headword: vacuus
  rank: 919
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Vide, sans rien dedans.
  senses:
    - text: vide, inoccupé
      quotation:
        text: Vacuo illi loco opus est.
        author: Sénèque
        passage: Lettres à Lucilius, 88.33
        translation: Il lui faut une place vide.
    - text: exempt de, libre de
      labels: [+ ablatif]
    - oisif, sans souci
  etymology: De la famille de vaco, « être vide ».
  etymons: [vaco]
  descendants: [évacuer, vacuité]
  related: [vaco, inanis, plenus]

- headword: plus
  rank: 920
  partOfSpeech: adverb
  child: Plus, davantage.
  senses:
    - plus, davantage
    - text: plus de
      labels: [+ génitif]
  etymology: Comparatif de multum, de la racine du grec πολύς, « nombreux ».
  etymons: [multum, πολύς]
  descendants: [plus, plusieurs, pluriel, plupart]
  related: [minus, magis, multum]

- headword: corrumpo
  rank: 921
  partOfSpeech: verb
  morphology: { model: lego, perfect: corrup, supine: corrupt }
  child: Abîmer complètement.
  senses:
    - gâter, détruire
    - text: corrompre, pervertir
      quotation:
        text: Multum est non corrumpi divitiarum contubernio.
        author: Sénèque
        passage: Lettres à Lucilius, 20.10
        translation: C'est beaucoup de n'être pas corrompu par la compagnie des richesses.
    - soudoyer, falsifier
  etymology: De cum, à valeur intensive, et rumpo, « briser ».
  etymons: [cum#1, rumpo]
  descendants: [corrompre, corruption, courroux]
  related: [rumpo, perdo, vitium]

- headword: intellego
  rank: 922
  partOfSpeech: verb
  morphology: { model: lego, perfect: intellex/intelleg, supine: intellect, variants: [intelligo] }
  child: Comprendre.
  senses:
    - text: comprendre, se rendre compte
      quotation:
        text: Hoc illis narro, qui me non intellegunt.
        author: Phèdre
        passage: Fables, 3.12.8
        translation: Je raconte cela pour ceux qui ne me comprennent pas.
    - entendre par (un mot)
    - s'y connaître
  etymology: "De inter et lego : « choisir entre, discerner »."
  etymons: [inter, lego]
  descendants: [intelligent, intelligence, intellectuel, intelligible]
  related: [sentio, cognosco, cerno]

- headword: aeque
  rank: 923
  partOfSpeech: adverb
  child: Autant, de façon égale.
  senses:
    - "également, autant (aeque ac : autant que)"
    - équitablement
  etymology: Adverbe de aequus, « égal ».
  etymons: [aequus]
  related: [aequus, pariter, tam]

- headword: terreo
  rank: 924
  partOfSpeech: verb
  morphology: { model: moneo, perfect: terru, supine: territ }
  child: Faire très peur.
  senses:
    - text: effrayer, épouvanter
      quotation:
        text: Di me terrent et Iuppiter hostis.
        author: Virgile
        passage: Énéide, 12.895
        translation: Ce sont les dieux qui m'effraient, et Jupiter, mon ennemi.
    - détourner par la peur, mettre en fuite
  etymology: D'une racine signifiant « trembler », celle du grec τρέω.
  etymons: [τρέω]
  descendants: [terreur, terrible, terrifier]
  related: [terror, timeo, metus]

- headword: vito
  rank: 925
  partOfSpeech: verb
  morphology: { model: amo }
  child: Se tenir loin de quelque chose.
  senses:
    - text: éviter, se garder de
      quotation:
        text: Vitanda tamen suspicio est avaritiae.
        author: Cicéron
        passage: Des devoirs, 2.58
        translation: Il faut pourtant éviter le soupçon d'avarice.
    - échapper à
  etymology: Origine incertaine.
  descendants: [éviter, inévitable]
  related: [fugio, caveo, effugio]

- headword: mortalis
  rank: 926
  partOfSpeech: noun
  gender: common
  morphology: { model: civis, stem: mortal }
  child: Un être humain, qui ne vit pas toujours comme les dieux.
  senses:
    - text: mortel, être humain
      labels: [surtout au pluriel]
      quotation:
        text: Sed dux atque imperator vitae mortalium animus est.
        author: Salluste
        passage: Guerre de Jugurtha, 1
        translation: Mais le guide et le maître de la vie des mortels, c'est l'esprit.
  etymology: Adjectif dérivé de mors, employé comme nom.
  etymons: [mors]
  descendants: [mortel, mortalité]
  related: [mortalis#1, immortalis, homo]

- headword: insto
  rank: 927
  partOfSpeech: verb
  morphology: { model: amo, perfect: instit, supine: instat, passive: impersonal }
  child: Suivre de tout près, sans lâcher.
  senses:
    - text: presser, serrer de près
      labels: [+ datif]
    - text: insister, s'appliquer
      quotation:
        text: Instemus itaque et perseveremus.
        author: Sénèque
        passage: Lettres à Lucilius, 71.35
        translation: Insistons donc, et persévérons.
    - être imminent, menacer
  etymology: De in, « sur », et sto, « se tenir ».
  etymons: [in, sto]
  descendants: [instant, instance]
  related: [sto, urgeo, premo]

- headword: mensis
  rank: 928
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: mens, forms: { genitive plural: mensium/mensum } }
  child: Un mois de l'année.
  senses:
    - text: mois
      quotation:
        text: Ante hos sex menses male, ait, dixisti mihi.
        author: Phèdre
        passage: Fables, 1.1.10
        translation: Il y a six mois, dit-il, tu as médit de moi.
  etymology: Du nom indo-européen de la lune et du mois, celui du grec μήν.
  etymons: [μήν]
  descendants: [mois, mensuel, semestre, trimestre]
  related: [annus, dies, luna]

- headword: ardeo
  rank: 929
  partOfSpeech: verb
  morphology: { model: moneo, perfect: ars, supine: ars, passive: none }
  child: Être en feu.
  senses:
    - text: brûler, être en feu
      quotation:
        text: Dum volat, arserunt agitati fortius ignes.
        author: Ovide
        passage: Métamorphoses, 6.708
        translation: Tandis qu'il volait, les feux agités brûlèrent plus fort.
    - briller, étinceler
    - brûler de désir, être passionné
  etymology: De la famille de aridus, « sec ».
  etymons: [aridus]
  descendants: [ardent, ardeur]
  related: [ardor, uro, flamma]

- headword: jucundus
  rank: 930
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: jucundior, superlative: jucundissimus }
  child: Agréable, qui fait plaisir.
  senses:
    - text: agréable, plaisant
      quotation:
        text: Iucundiorem autem faciet libertatem servitutis recordatio.
        author: Cicéron
        passage: Philippiques, 3.36
        translation: Or le souvenir de la servitude rendra la liberté plus agréable.
  etymology: Rattaché à juvo, « faire plaisir ».
  etymons: [juvo]
  related: [gratus, dulcis, juvo]

- headword: excito
  rank: 931
  partOfSpeech: verb
  morphology: { model: amo }
  child: Réveiller quelqu'un, le faire lever.
  senses:
    - text: réveiller, faire lever
      quotation:
        text: Sola autem nos philosophia excitabit, sola somnum excutiet gravem.
        author: Sénèque
        passage: Lettres à Lucilius, 53.8
        translation: Or seule la philosophie nous réveillera, seule elle secouera notre lourd sommeil.
    - exciter, stimuler
    - susciter, élever
  etymology: De ex et du verbe citare, « mettre en mouvement ».
  etymons: [ex]
  descendants: [exciter, excitation]
  related: [moveo, hortor, somnus]

- headword: hospes
  rank: 932
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: hospit }
  child: Celui que l'on reçoit chez soi, ou celui qui reçoit.
  senses:
    - text: hôte, invité
      quotation:
        text: Hospitem violare fas non putant.
        author: César
        passage: Guerre des Gaules, 6.23.9
        translation: Ils jugent sacrilège de faire violence à un hôte.
    - étranger, voyageur
  etymology: Ancien composé de hostis, au sens d'« étranger », et de la racine de potis, « maître ».
  etymons: [hostis, potis]
  descendants: [hôte, hôpital, hôtel, hospitalité]
  related: [hospitium, hostis, amicus]

- headword: societas
  rank: 933
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: societat }
  child: Un groupe de gens qui s'unissent pour s'entraider.
  senses:
    - text: association, alliance
      quotation:
        text: Numquam est fidelis cum potente societas.
        author: Phèdre
        passage: Fables, 1.5.1
        translation: L'alliance avec un puissant n'est jamais sûre.
    - société, communauté
    - compagnie (commerciale)
  etymology: De socius, « associé ».
  etymons: [socius]
  descendants: [société, sociétaire]
  related: [socius, foedus, amicitia]

- headword: currus
  rank: 934
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Un char tiré par des chevaux.
  senses:
    - text: char
      quotation:
        text: Arma procul currusque virum miratur inanes.
        author: Virgile
        passage: Énéide, 6.651
        translation: Il admire de loin les armes et les chars vides des guerriers.
    - char de triomphe, triomphe
    - text: attelage
      labels: [poétique]
  etymology: De curro, « courir ».
  etymons: [curro]
  related: [curro, equus, rota]

- headword: rarus
  rank: 935
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: rarior, superlative: rarissimus }
  child: Que l'on ne voit pas souvent.
  senses:
    - text: rare, peu fréquent
      quotation:
        text: Vulgare amici nomen, sed rara est fides.
        author: Phèdre
        passage: Fables, 3.9.1
        translation: Le nom d'ami est commun, mais la fidélité est rare.
    - clairsemé, espacé, peu dense
    - remarquable
  etymology: Origine incertaine.
  descendants: [rare, rareté, raréfier]
  related: [densus, creber, paucus]

- headword: labor
  homograph: 1
  rank: 936
  partOfSpeech: verb
  morphology: { model: lego, supine: laps }
  child: Glisser.
  senses:
    - glisser, tomber
    - text: couler, s'écouler
      quotation:
        text: Labitur occulte fallitque volatilis aetas.
        author: Ovide
        passage: Métamorphoses, 10.519
        translation: Le temps ailé s'écoule en secret et nous échappe.
    - se tromper, faillir
  etymology: Origine incertaine.
  descendants: [laps, lapsus]
  related: [cado, fluo, erro]

- headword: aeger
  rank: 937
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: aegr, comparative: aegrior, superlative: aegerrimus }
  child: Malade.
  senses:
    - text: malade, souffrant
      quotation:
        text: Complures erant ex legionibus aegri relicti.
        author: César
        passage: Guerre des Gaules, 6.36.2
        translation: Un bon nombre de légionnaires avaient été laissés là, malades.
    - affligé, tourmenté
    - pénible
  etymology: Origine incertaine.
  related: [morbus, sanus, aegre]

- headword: excutio
  rank: 938
  partOfSpeech: verb
  morphology: { model: capio, perfect: excuss, supine: excuss }
  child: Secouer pour faire tomber.
  senses:
    - text: faire tomber, jeter à bas
      quotation:
        text: Excussus curru moribundus volvitur arvis.
        author: Virgile
        passage: Énéide, 10.590
        translation: Jeté à bas de son char, il roule mourant dans la plaine.
    - secouer, chasser
    - fouiller, examiner
  etymology: De ex et quatio, « secouer ».
  etymons: [ex, quatio]
  descendants: [rescousse]
  related: [quatio, pello, eripio]

- headword: nuntio
  rank: 939
  partOfSpeech: verb
  morphology: { model: amo }
  child: Annoncer une nouvelle.
  senses:
    - text: annoncer, faire savoir
      quotation:
        text: Summam enim rerum nuntiat fama non ordinem.
        author: Pline le Jeune
        passage: Lettres, 4.11.15
        translation: Car la rumeur annonce l'essentiel des faits, non leur ordre.
    - text: transmettre l'ordre de
      labels: [+ ut et le subjonctif]
  etymology: De nuntius, « messager ».
  etymons: [nuntius]
  descendants: [annoncer, prononcer, dénoncer, renoncer]
  related: [nuntius, narro, defero]

- headword: sane
  rank: 940
  partOfSpeech: adverb
  child: Vraiment, c'est sûr.
  senses:
    - vraiment, assurément
    - soit, je veux bien (pour concéder)
    - raisonnablement
  etymology: Adverbe de sanus, « sain ».
  etymons: [sanus]
  related: [certe, profecto, vero]

- headword: extra
  rank: 941
  partOfSpeech: preposition
  child: En dehors de.
  senses:
    - text: hors de, en dehors de
      labels: [+ accusatif]
    - text: excepté
      labels: [+ accusatif]
    - text: à l'extérieur
      labels: [adverbe]
  etymology: De ex, avec le suffixe de intra.
  etymons: [ex, intra]
  descendants: [extra, extraordinaire, étrange]
  related: [intra, ex, praeter]

- headword: inquam
  rank: 942
  partOfSpeech: verb
  principalParts: inquis, inquit (défectif)
  morphology: { forms: { indicative present active first singular: inquam, indicative present active second singular: inquis, indicative present active third singular: inquit, indicative present active first plural: inquimus, indicative present active third plural: inquiunt, indicative imperfect active third singular: inquiebat, indicative future active second singular: inquies, indicative future active third singular: inquiet, indicative perfect active second singular: inquisti, indicative perfect active third singular: inquit } }
  child: Je dis, pour répéter ce que quelqu'un a dit.
  senses:
    - text: dis-je, dit-il (inquit)
      labels: [en incise]
      quotation:
        text: Mecum inquit mea sunt cuncta.
        author: Phèdre
        passage: Fables, 4.22.14
        translation: Tous mes biens, dit-il, sont avec moi.
    - je le répète, oui (pour insister)
  etymology: Verbe défectif, de formation discutée.
  related: [aio, dico, loquor]

- headword: pius
  rank: 943
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: piissimus }
  child: Qui respecte les dieux et aime sa famille.
  senses:
    - text: pieux, fidèle à ses devoirs
      quotation:
        text: Sum pius Aeneas.
        author: Virgile
        passage: Énéide, 1.378
        translation: Je suis le pieux Énée.
    - affectueux, dévoué
    - juste, légitime
  etymology: Mot italique, peut-être apparenté à purus.
  etymons: [purus]
  descendants: [pieux, expier]
  related: [pietas, impius, sanctus]

- headword: curro
  rank: 944
  partOfSpeech: verb
  morphology: { model: lego, perfect: cucurr, supine: curs, passive: impersonal }
  child: Courir.
  senses:
    - text: courir
      quotation:
        text: Non docet infestos currere cerva canes.
        author: Ovide
        passage: L'Art d'aimer, 3.670
        translation: La biche n'apprend pas à courir aux chiens qui la menacent.
    - filer, s'écouler (en parlant d'un navire, de l'eau, du temps)
  etymology: D'une racine indo-européenne signifiant « courir ».
  descendants: [courir, courant, courrier, concours]
  related: [cursus, currus, occurro]

- headword: suspicio
  rank: 945
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: suspicion }
  child: L'idée que quelqu'un a peut-être fait une bêtise.
  senses:
    - text: soupçon, suspicion
      quotation:
        text: Vitanda tamen suspicio est avaritiae.
        author: Cicéron
        passage: Des devoirs, 2.58
        translation: Il faut pourtant éviter le soupçon d'avarice.
    - conjecture, idée vague
  etymology: Du verbe suspicere, « regarder par en dessous ».
  descendants: [soupçon, suspicion]
  related: [suspicor, opinio, dubito]

- headword: onus
  rank: 946
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: oner }
  child: Une chose lourde à porter.
  senses:
    - text: fardeau, charge
      quotation:
        text: Magnam partem oneris sui posuit.
        author: Sénèque
        passage: Lettres à Lucilius, 26.2
        translation: Il a déposé une grande partie de son fardeau.
    - cargaison
    - obligation, impôt
  etymology: Mot hérité, apparenté au sanskrit anas, « chariot ».
  descendants: [onéreux, exonérer]
  related: [pondus, gravis, impono]

- headword: vulgus
  rank: 947
  partOfSpeech: noun
  gender: neuter
  morphology: { model: vulgus, variants: [volgus, volgi, volgo, vulgum] }
  child: La foule des gens ordinaires.
  senses:
    - text: foule, commun des hommes
      quotation:
        text: Odi profanum volgus et arceo.
        author: Horace
        passage: Odes, 3.1.1
        translation: Je hais la foule profane et la tiens à l'écart.
    - masse, troupeau
  etymology: Origine incertaine.
  descendants: [vulgaire, divulguer, vulgariser]
  related: [plebs, turba, populus]

- headword: contio
  rank: 948
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: contion }
  child: Une réunion où le peuple écoute un discours.
  senses:
    - text: assemblée (du peuple, des soldats)
      quotation:
        text: Dimisso consilio contionem advocat militum.
        author: César
        passage: Guerre civile, 2.32.1
        translation: Le conseil congédié, il convoque l'assemblée des soldats.
    - harangue, discours
  etymology: Contraction de conventio, de convenio, « se réunir ».
  etymons: [convenio]
  related: [concilium, oratio, forum]

- headword: infelix
  rank: 949
  partOfSpeech: adjective
  morphology: { model: ingens, stem: infelic, superlative: infelicissimus, comparative: infelicior }
  child: Malheureux, qui n'a pas de chance.
  senses:
    - text: malheureux, infortuné
      quotation:
        text: Infelix Dido, nunc te facta impia tangunt.
        author: Virgile
        passage: Énéide, 4.596
        translation: Malheureuse Didon, c'est maintenant que les actes impies te touchent.
    - funeste
    - stérile
  etymology: De in- négatif et felix.
  etymons: [felix]
  related: [felix, miser, tristis]

- headword: necessitas
  rank: 950
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: necessitat }
  child: Ce qui nous oblige, sans nous laisser le choix.
  senses:
    - text: nécessité, contrainte
      quotation:
        text: Saepe enim talia exempla necessitas exigit.
        author: Sénèque
        passage: Lettres à Lucilius, 77.10
        translation: Car la nécessité exige souvent de tels exemples.
    - text: besoins
      labels: [au pluriel]
    - lien (de parenté, d'amitié)
  etymology: De necesse, « inévitable ».
  etymons: [necesse]
  descendants: [nécessité, nécessiter, nécessiteux]
  related: [necesse, necessarius, fatum]

- headword: quando
  rank: 951
  partOfSpeech: conjunction
  child: Le mot pour demander à quel moment.
  senses:
    - text: quand, à quel moment
      labels: [adverbe]
    - un jour (après si, ne, num)
    - puisque
  etymology: Formé sur quam.
  etymons: [quam]
  descendants: [quand]
  related: [aliquando, ubi, quoniam]

- headword: etenim
  rank: 952
  partOfSpeech: conjunction
  child: Et en effet.
  senses:
    - et en effet, car
  etymology: De et et enim.
  etymons: [et, enim]
  related: [enim, nam, namque]

- headword: luctus
  rank: 953
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Le grand chagrin que l'on a quand quelqu'un est mort.
  senses:
    - text: deuil, chagrin
      quotation:
        text: Plena erant omnia timoris et luctus.
        author: César
        passage: Guerre civile, 2.41.8
        translation: Tout était plein de crainte et de deuil.
    - lamentations
  etymology: De lugeo, « être en deuil ».
  etymons: [lugeo]
  related: [lugeo, dolor, funus]

- headword: validus
  rank: 954
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: validior, superlative: validissimus }
  child: Fort et en bonne santé.
  senses:
    - text: fort, robuste
      quotation:
        text: Validiorem autem animum et excelsiorem et ampliorem facit virtus.
        author: Sénèque
        passage: Lettres à Lucilius, 76.17
        translation: Or la vertu rend l'âme plus forte, plus haute et plus vaste.
    - bien portant
    - puissant, efficace
  etymology: De valeo, « être fort ».
  etymons: [valeo]
  descendants: [valide, valider, invalide]
  related: [valeo, fortis, infirmus]

- headword: propono
  rank: 955
  partOfSpeech: verb
  morphology: { model: lego, perfect: proposu, supine: proposit }
  child: Mettre une chose devant les autres pour qu'ils la voient.
  senses:
    - exposer, présenter
    - proposer, promettre
    - text: se fixer (un but), se représenter
      quotation:
        text: Excedit animus quem proposuit terminum.
        author: Phèdre
        passage: Fables, 3.epilogus.28
        translation: L'esprit dépasse la limite qu'il s'est fixée.
  etymology: De pro, « devant », et pono, « poser ».
  etymons: [pro, pono]
  descendants: [proposer, proposition, propos]
  related: [pono, offero, ostendo]

- headword: os
  homograph: 1
  rank: 956
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: oss, forms: { genitive plural: ossium } }
  child: Un os, dur, à l'intérieur du corps.
  senses:
    - text: os
      quotation:
        text: Exoriare aliquis nostris ex ossibus ultor.
        author: Virgile
        passage: Énéide, 4.625
        translation: Lève-toi de mes os, qui que tu sois, mon vengeur.
    - text: ossements, restes
      labels: [au pluriel]
    - text: moelle, fond de l'être
      labels: [au pluriel, poétique]
  etymology: Nom indo-européen de l'os, comme le grec ὀστέον.
  etymons: [ὀστέον]
  descendants: [os, osseux, ossature, osselet]
  related: [corpus, membrum, os]

- headword: aeternus
  rank: 957
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui dure toujours.
  senses:
    - text: éternel
      quotation:
        text: Nam quod semper movetur, aeternum est.
        author: Cicéron
        passage: La République, 6.27
        translation: Car ce qui se meut toujours est éternel.
    - "durable, impérissable (in aeternum : pour toujours)"
  etymology: De l'ancien aeviternus, dérivé de aevum, « durée ».
  etymons: [aevum]
  descendants: [éternel, éternité, éterniser]
  related: [aetas, perpetuus, immortalis]

- headword: iniquus
  rank: 958
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: iniquior, superlative: iniquissimus }
  child: Qui n'est pas juste.
  senses:
    - text: injuste, inique
      quotation:
        text: Nunc videte, quam iniqui sint.
        author: Salluste
        passage: Guerre de Jugurtha, 85
        translation: Voyez maintenant comme ils sont injustes.
    - inégal, accidenté, défavorable
    - hostile, malveillant
  etymology: De in- négatif et aequus, « égal ».
  etymons: [aequus]
  descendants: [inique, iniquité]
  related: [aequus, justus, injuria]

- headword: perfero
  rank: 959
  partOfSpeech: verb
  morphology: { model: fero, perfect: pertul, supine: perlat }
  child: Porter ou supporter jusqu'au bout.
  senses:
    - text: supporter jusqu'au bout, endurer
      quotation:
        text: Perfer, obdura.
        author: Catulle
        passage: Poésies, 8.11
        translation: Endure, tiens bon.
    - porter jusqu'au bout, transmettre
    - faire adopter (une loi)
  etymology: De per, « jusqu'au bout », et fero, « porter ».
  etymons: [per, fero]
  related: [fero, patior, sustineo]

- headword: vivus
  rank: 960
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Vivant.
  senses:
    - text: vivant, en vie
      quotation:
        text: Otium sine litteris mors est et hominis vivi sepultura.
        author: Sénèque
        passage: Lettres à Lucilius, 82.3
        translation: Le loisir sans les lettres, c'est la mort, le tombeau d'un homme vivant.
    - vif, naturel (eau vive, roche vive)
  etymology: De la racine de vivo, « vivre ».
  etymons: [vivo]
  descendants: [vif, vivace, vivier]
  related: [vivo, vita, mortuus#1]

- headword: seu
  rank: 961
  partOfSpeech: conjunction
  child: Ou bien.
  senses:
    - ou si, ou bien
    - soit… soit (seu… seu)
  etymology: Forme abrégée de sive.
  etymons: [sive]
  related: [sive, vel, aut]

- headword: pecco
  rank: 962
  partOfSpeech: verb
  morphology: { model: amo, passive: impersonal }
  child: Faire une faute.
  senses:
    - text: commettre une faute, mal agir
      quotation:
        text: Peccavit igitur, pace vel Quirini vel Romuli dixerim.
        author: Cicéron
        passage: Des devoirs, 3.41
        translation: Il a donc commis une faute, soit dit sans offenser Quirinus ou Romulus.
    - se tromper, faire un faux pas
  etymology: Origine incertaine ; le sens premier semble être « trébucher ».
  descendants: [pécher, péché, impeccable, peccadille]
  related: [peccatum, culpa, erro]

- headword: asper
  rank: 963
  partOfSpeech: adjective
  morphology: { model: pulcher, comparative: asperior, superlative: asperrimus }
  child: Qui gratte quand on le touche.
  senses:
    - rugueux, âpre
    - text: dur, sévère
      quotation:
        text: Addita sunt poenis aspera verba meis.
        author: Ovide
        passage: Pontiques, 2.7.56
        translation: De dures paroles se sont ajoutées à mon châtiment.
    - pénible, sauvage
  etymology: Origine incertaine.
  descendants: [âpre, aspérité, exaspérer]
  related: [durus, acer, lenis]

- headword: eligo
  rank: 964
  partOfSpeech: verb
  morphology: { model: lego, perfect: eleg, supine: elect }
  child: Choisir.
  senses:
    - text: choisir, élire
      quotation:
        text: Tu memineris sui cuiusque generis auctores diligenter eligere.
        author: Pline le Jeune
        passage: Lettres, 7.9.15
        translation: Toi, souviens-toi de choisir avec soin les auteurs de chaque genre.
    - arracher, trier
  etymology: De ex et lego, « cueillir ».
  etymons: [ex, lego]
  descendants: [élire, élection, élite, éligible]
  related: [lego, deligo, opto]

- headword: pecus
  rank: 965
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: pecor }
  child: Les bêtes de la ferme.
  senses:
    - text: bétail, troupeau
      quotation:
        text: Idem amor exitium est pecori pecorisque magistro.
        author: Virgile
        passage: Bucoliques, 3.101
        translation: Le même amour est la perte du troupeau et du maître du troupeau.
    - petit bétail, moutons
  etymology: D'un nom indo-européen du bétail, comme l'allemand Vieh.
  descendants: [pécore, pécule]
  related: [pecunia, grex, bos]

- headword: hodie
  rank: 966
  partOfSpeech: adverb
  child: Aujourd'hui.
  senses:
    - aujourd'hui
    - de nos jours
  etymology: "Du thème de hic et de dies : « en ce jour »."
  etymons: [hic, dies]
  descendants: [aujourd'hui]
  related: [cras, heri, nunc]

- headword: tenebrae
  rank: 967
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, number: plural }
  child: Le noir, quand il n'y a aucune lumière.
  senses:
    - text: ténèbres, obscurité
      quotation:
        text: Prospectu tenebris adempto multa utrimque vulnera accipiuntur.
        author: César
        passage: Guerre des Gaules, 7.81.5
        translation: L'obscurité ôtant toute visibilité, on reçoit de part et d'autre bien des blessures.
    - text: nuit, enfers
      labels: [poétique]
    - ignorance, condition obscure
  etymology: D'une racine indo-européenne signifiant « sombre ».
  descendants: [ténèbres, ténébreux]
  related: [nox, umbra, lux]

- headword: nimis
  rank: 968
  partOfSpeech: adverb
  child: Trop.
  senses:
    - trop, à l'excès
    - "très (non nimis : pas très)"
  etymology: Sans doute formé avec la négation ne.
  related: [nimium, satis, parum]

- headword: nimium
  rank: 969
  partOfSpeech: adverb
  child: Beaucoup trop.
  senses:
    - trop, excessivement
    - extrêmement
  etymology: Neutre de nimius, « excessif ».
  etymons: [nimius]
  related: [nimis, nimius, parum]

- headword: exitus
  rank: 970
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: La sortie.
  senses:
    - text: sortie, issue
      quotation:
        text: Nullum sine exitu iter est.
        author: Sénèque
        passage: Lettres à Lucilius, 77.13
        translation: Il n'est pas de chemin sans issue.
    - résultat, dénouement
    - fin, mort
  etymology: De exeo, « sortir ».
  etymons: [exeo]
  related: [exeo, finis, initium]

- headword: philosophia
  rank: 971
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Réfléchir aux grandes questions de la vie.
  senses:
    - text: philosophie
      quotation:
        text: Philosophia sapientiae amor est et adfectatio.
        author: Sénèque
        passage: Lettres à Lucilius, 89.4
        translation: La philosophie est l'amour et la recherche de la sagesse.
    - doctrine, école philosophique
  etymology: Emprunt au grec φιλοσοφία, « amour de la sagesse ».
  etymons: [φιλοσοφία]
  descendants: [philosophie]
  related: [philosophus, sapientia, sapiens]

- headword: servus
  rank: 972
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: "Un esclave : une personne qui appartient à un maître et n'est pas libre."
  senses:
    - text: esclave, serviteur
      quotation:
        text: Repente eum servi circumsistunt.
        author: Pline le Jeune
        passage: Lettres, 3.14.2
        translation: Soudain, ses esclaves l'entourent.
    - text: asservi, d'esclave
      labels: [adjectif]
  etymology: Origine discutée ; on le rapproche souvent de servo, « garder ».
  etymons: [servo]
  descendants: [serf, servile, servitude]
  related: [servio, dominus, liber]

- headword: irascor
  rank: 973
  partOfSpeech: verb
  morphology: { model: lego, supine: irat }
  child: Se mettre en colère.
  senses:
    - text: se mettre en colère, s'irriter
      labels: [+ datif]
      quotation:
        text: Numquam irasci desinet sapiens, si semel coeperit.
        author: Sénèque
        passage: De la colère, 2.9.1
        translation: Jamais le sage ne cessera de se mettre en colère, s'il commence une fois.
  etymology: De ira, « colère ».
  etymons: [ira]
  descendants: [irascible]
  related: [ira, iratus, furor]

- headword: inanis
  rank: 974
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: inanior, superlative: inanissimus }
  child: Vide, où il n'y a rien.
  senses:
    - vide
    - text: vain, sans valeur
      quotation:
        text: Nomen amicitia est, nomen inane fides.
        author: Ovide
        passage: L'Art d'aimer, 1.740
        translation: L'amitié n'est qu'un nom, la loyauté un vain nom.
    - text: le vide (inane)
      labels: [au neutre]
  etymology: Origine incertaine.
  descendants: [inanité, inanition]
  related: [vacuus, vanus, plenus]

- headword: admoneo
  rank: 975
  partOfSpeech: verb
  morphology: { model: moneo, perfect: admonu, supine: admonit }
  child: Rappeler à quelqu'un ce qu'il ne doit pas oublier.
  senses:
    - rappeler, faire souvenir
    - text: avertir, engager à
      quotation:
        text: Nihil agere quod non prosit fabella admonet.
        author: Phèdre
        passage: Fables, 3.17.13
        translation: La fable nous avertit de ne rien faire qui ne soit utile.
  etymology: De ad et moneo, « avertir ».
  etymons: [ad, moneo]
  descendants: [admonester, admonition]
  related: [moneo, hortor, memini]

- headword: instruo
  rank: 976
  partOfSpeech: verb
  morphology: { model: lego, perfect: instrux, supine: instruct }
  child: Mettre tout en place, bien en ordre.
  senses:
    - text: "ranger, disposer (aciem instruere : ranger l'armée en bataille)"
      quotation:
        text: Hostes item suas copias ex castris eductas instruxerunt.
        author: César
        passage: Guerre des Gaules, 2.8.5
        translation: De même, les ennemis firent sortir leurs troupes du camp et les rangèrent.
    - équiper, munir
    - instruire, former
  etymology: De in et struo, « bâtir ».
  etymons: [in, struo]
  descendants: [instruire, instruction, instrument]
  related: [paro, acies, doceo]

- headword: bibo
  rank: 977
  partOfSpeech: verb
  morphology: { model: lego, perfect: bib, supine: bibit }
  child: Boire.
  senses:
    - text: boire
      quotation:
        text: Aut bibat inquit aut abeat.
        author: Cicéron
        passage: Tusculanes, 5.118
        translation: Qu'il boive, dit cette règle, ou qu'il s'en aille.
    - absorber, s'imprégner de
  etymology: Présent à redoublement de la racine indo-européenne « boire », celle du grec πίνω.
  etymons: [πίνω]
  descendants: [boire, biberon, boisson, imbiber]
  related: [poto, vinum, sitis]

- headword: capillus
  rank: 978
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Un cheveu.
  senses:
    - text: cheveu, chevelure
      quotation:
        text: Vitta coercebat positos sine lege capillos.
        author: Ovide
        passage: Métamorphoses, 1.477
        translation: Une bandelette retenait ses cheveux en désordre.
    - poil, barbe
  etymology: Origine incertaine.
  descendants: [cheveu, chevelure, capillaire]
  related: [coma, crinis, caput]

- headword: exiguus
  rank: 979
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: exiguissimus }
  child: Tout petit.
  senses:
    - petit, exigu
    - text: court, faible, peu abondant
      quotation:
        text: Quae fraus timeri tempore exiguo potest?
        author: Sénèque
        passage: Médée, 291
        translation: Quelle ruse peut-on craindre en un temps si court ?
  etymology: "De exigo, au sens de « peser » : « pesé trop juste »."
  etymons: [exigo]
  descendants: [exigu, exiguïté]
  related: [parvus, tenuis, brevis]

- headword: ictus
  rank: 980
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Un coup.
  senses:
    - text: coup, choc
      quotation:
        text: Raros patitur fulminis ictus umida vallis.
        author: Sénèque
        passage: Phèdre, 1132
        translation: L'humide vallée subit rarement les coups de la foudre.
    - battement (de la mesure, du pouls)
  etymology: Du verbe icere, « frapper ».
  descendants: [ictus]
  related: [vulnus, ferio, impetus]

- headword: flecto
  rank: 981
  partOfSpeech: verb
  morphology: { model: lego, perfect: flex, supine: flex }
  child: Plier, courber.
  senses:
    - text: courber, plier
      quotation:
        text: Robora in rectum quamvis flexa revocabis.
        author: Sénèque
        passage: Lettres à Lucilius, 50.6
        translation: Tu redresseras des troncs de chêne, si courbés soient-ils.
    - tourner, détourner
    - fléchir, attendrir
  etymology: Origine incertaine.
  descendants: [fléchir, flexible, réfléchir, flexion]
  related: [verto, torqueo, moveo]

- headword: centurio
  rank: 982
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: centurion }
  child: Un officier romain qui commande près de cent soldats.
  senses:
    - text: centurion
      quotation:
        text: Completur urbs et ipsum comitium tribunis, centurionibus, evocatis.
        author: César
        passage: Guerre civile, 1.3.3
        translation: La ville et le comitium lui-même se remplissent de tribuns, de centurions, de vétérans rappelés.
  etymology: De centuria, « groupe de cent hommes ».
  etymons: [centuria]
  descendants: [centurion]
  related: [legio, cohors, tribunus]

- headword: recedo
  rank: 983
  partOfSpeech: verb
  morphology: { model: lego, perfect: recess, supine: recess, passive: impersonal }
  child: Reculer, s'en aller.
  senses:
    - text: se retirer, reculer
      quotation:
        text: Recede in te ipsum, quantum potes.
        author: Sénèque
        passage: Lettres à Lucilius, 7.8
        translation: Retire-toi en toi-même autant que tu le peux.
    - text: s'éloigner de, renoncer à
      labels: [+ ab et l'ablatif]
  etymology: De re-, « en arrière », et cedo, « aller ».
  etymons: [cedo]
  descendants: [récession]
  related: [cedo, discedo, procedo]

- headword: perpetuus
  rank: 984
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui ne s'arrête jamais.
  senses:
    - continu, ininterrompu
    - text: "perpétuel, durable (in perpetuum : pour toujours)"
      quotation:
        text: Perpetua eius et intrepida possessio est.
        author: Sénèque
        passage: De la brièveté de la vie, 10.4
        translation: Sa possession est perpétuelle et sans alarme.
  etymology: "De per et peto : « qui avance sans interruption »."
  etymons: [per, peto]
  descendants: [perpétuel, perpétuer, perpétuité]
  related: [aeternus, continuus, semper]

- headword: bos
  rank: 985
  partOfSpeech: noun
  gender: common
  morphology: { model: consul, stem: bov, forms: { genitive plural: boum, dative plural: bobus/bubus, ablative plural: bobus/bubus } }
  child: Un bœuf ou une vache.
  senses:
    - text: bœuf, vache
      quotation:
        text: Quidam iuvenco vetulum adiungebat bovem.
        author: Phèdre
        passage: Fables, appendix.10.6
        translation: Un homme attelait un vieux bœuf avec un jeune taureau.
  etymology: Nom indo-européen du bovin, comme le grec βοῦς.
  etymons: [βοῦς]
  descendants: [bœuf, bovin, bouvier]
  related: [taurus, vacca, pecus]

- headword: poeta
  rank: 986
  partOfSpeech: noun
  gender: masculine
  morphology: { model: rosa }
  child: Celui qui écrit des poèmes.
  senses:
    - text: poète
      quotation:
        text: Quamquam poetis furere concessum est.
        author: Pline le Jeune
        passage: Lettres, 7.4.10
        translation: Du reste, il est permis aux poètes de délirer.
  etymology: Emprunt au grec ποιητής, « créateur, poète ».
  etymons: [ποιητής]
  descendants: [poète]
  related: [carmen, versus, vates]

- headword: fructus
  rank: 987
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Ce que donnent les arbres et les champs.
  senses:
    - fruit, récolte
    - text: profit, revenu, récompense
      quotation:
        text: Fructus hic operis mei est.
        author: Sénèque
        passage: Thyeste, 906
        translation: Voilà le profit de mon travail.
    - jouissance (d'un bien)
  etymology: De fruor, « jouir de ».
  etymons: [fruor]
  descendants: [fruit, fructifier, fructueux, usufruit]
  related: [fruor, frumentum, pomum]

- headword: imitor
  rank: 988
  partOfSpeech: verb
  morphology: { model: amo }
  child: Faire pareil qu'un autre.
  senses:
    - text: imiter, prendre pour modèle
      quotation:
        text: Inops, potentem dum vult imitari, perit.
        author: Phèdre
        passage: Fables, 1.24.1
        translation: Le faible périt quand il veut imiter le puissant.
    - reproduire, simuler
  etymology: De la même racine que imago, « image ».
  etymons: [imago]
  descendants: [imiter, imitation, imitateur]
  related: [imago, exemplum, similis]

- headword: Troja
  rank: 989
  partOfSpeech: properNoun
  gender: feminine
  morphology: { model: rosa, number: singular }
  child: Troie, la ville prise grâce à un cheval de bois.
  senses:
    - Troie
  etymology: Emprunt au grec Τροία.
  etymons: [Τροία]
  descendants: [troyen]
  related: [Roma, Asia]

- headword: Asia
  rank: 990
  partOfSpeech: properNoun
  gender: feminine
  morphology: { model: rosa, number: singular }
  child: L'Asie, pour les Romains le pays à l'est de la Grèce.
  senses:
    - Asie
    - Asie Mineure, province d'Asie
  etymology: Emprunt au grec Ἀσία.
  etymons: [Ἀσία]
  descendants: [asiatique]
  related: [Troja, Graecia, provincia]

- headword: praesertim
  rank: 991
  partOfSpeech: adverb
  child: Surtout.
  senses:
    - surtout, en particulier
    - d'autant plus que (praesertim cum)
  etymology: "De prae et du verbe serere, « ranger » : « en première ligne »."
  etymons: [prae]
  related: [praecipue, maxime]

- headword: fruor
  rank: 992
  partOfSpeech: verb
  morphology: { model: lego, supine: fruct/fruit }
  child: Profiter de quelque chose avec plaisir.
  senses:
    - text: jouir de, profiter de
      labels: [+ ablatif]
      quotation:
        text: Si bellum omittimus, pace numquam fruemur.
        author: Cicéron
        passage: Philippiques, 7.19
        translation: Si nous abandonnons la guerre, nous ne jouirons jamais de la paix.
    - avoir l'usufruit de
  etymology: D'une racine indo-européenne, celle de l'allemand brauchen, « avoir l'usage de ».
  descendants: [fruit, frugal]
  related: [fructus, utor, gaudeo]

- headword: ludo
  rank: 993
  partOfSpeech: verb
  morphology: { model: lego, perfect: lus, supine: lus }
  child: Jouer, s'amuser.
  senses:
    - text: jouer, s'amuser
      quotation:
        text: In re tam seria senes ludimus.
        author: Sénèque
        passage: Lettres à Lucilius, 48.5
        translation: Sur un sujet si sérieux, nous, des vieillards, nous jouons.
    - se moquer de, duper
  etymology: D'un ancien radical loid-, celui de ludus.
  etymons: [ludus]
  descendants: [illusion, allusion, prélude, éluder]
  related: [ludus, jocus, rideo]

- headword: spiritus
  rank: 994
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Le souffle, l'air que l'on respire.
  senses:
    - souffle, respiration
    - vie, âme
    - text: inspiration
      quotation:
        text: Sedibus aetheriis spiritus ille venit.
        author: Ovide
        passage: L'Art d'aimer, 3.550
        translation: Cette inspiration vient des demeures célestes.
    - text: fierté, orgueil
      labels: [souvent au pluriel]
  etymology: De spiro, « souffler ».
  etymons: [spiro]
  descendants: [esprit, spirituel, spiritueux]
  related: [anima, aura, animus]

- headword: servio
  rank: 995
  partOfSpeech: verb
  morphology: { model: audio, perfect: serviv/servi, supine: servit, passive: impersonal }
  child: Être l'esclave de quelqu'un.
  senses:
    - text: être esclave, servir
      labels: [+ datif]
      quotation:
        text: Nemo liber est, qui corpori servit.
        author: Sénèque
        passage: Lettres à Lucilius, 92.33
        translation: Nul n'est libre s'il est esclave de son corps.
    - text: se dévouer à, se plier à
      labels: [+ datif]
  etymology: De servus, « esclave ».
  etymons: [servus]
  descendants: [servir, service, serviteur, sergent]
  related: [servus, servitus, pareo]

- headword: animadverto
  rank: 996
  partOfSpeech: verb
  morphology: { model: lego, perfect: animadvert, supine: animadvers }
  child: Remarquer quelque chose.
  senses:
    - text: remarquer, s'apercevoir de
      quotation:
        text: Romani ex improuiso pulueris vim magnam animaduertunt.
        author: Salluste
        passage: Guerre de Jugurtha, 53
        translation: Les Romains remarquent tout à coup une grande masse de poussière.
    - faire attention
    - text: sévir contre, punir
      labels: [+ in et l'accusatif]
  etymology: "De animus et adverto : « tourner son esprit vers »."
  etymons: [animus, adverto]
  descendants: [animadversion]
  related: [sentio, cerno, intellego]

- headword: propior
  rank: 997
  partOfSpeech: adjective
  morphology: { model: melior, superlative: proximus }
  child: Qui est plus près.
  senses:
    - plus proche, plus près de
    - text: le plus proche, dernier, prochain (proximus)
      labels: [au superlatif]
      quotation:
        text: Fabius a proximis militibus circumventus interficitur.
        author: César
        passage: Guerre civile, 2.35.2
        translation: Fabius est entouré et tué par les soldats les plus proches.
    - plus récent, plus semblable
  etymology: Comparatif formé sur prope, « près ».
  etymons: [prope]
  descendants: [proximité, approcher]
  related: [prope, propinquus, ulterior]

- headword: rideo
  rank: 998
  partOfSpeech: verb
  morphology: { model: moneo, perfect: ris, supine: ris }
  child: Rire.
  senses:
    - text: rire, sourire
      quotation:
        text: Risit et quidem ex animo.
        author: Sénèque
        passage: Lettres à Lucilius, 78.19
        translation: Il rit, et même de bon cœur.
    - text: se moquer de
      labels: [+ accusatif]
    - text: être riant, briller
      labels: [poétique]
  etymology: Origine incertaine.
  descendants: [rire, ridicule, sourire, dérision]
  related: [risus, fleo, ludo]

- headword: transfero
  rank: 999
  partOfSpeech: verb
  morphology: { model: fero, perfect: transtul, supine: translat }
  child: Porter une chose d'un endroit à un autre.
  senses:
    - text: transporter, transférer
      quotation:
        text: Transtulerat vires Graecia tota suas.
        author: Ovide
        passage: Remèdes à l'amour, 164
        translation: La Grèce entière avait transporté là ses forces.
    - traduire, transcrire
    - employer au figuré
    - reporter, différer
  etymology: De trans, « au-delà », et fero, « porter ».
  etymons: [trans, fero]
  descendants: [transférer, transfert, translation]
  related: [fero, transeo, verto]

- headword: effugio
  rank: 1000
  partOfSpeech: verb
  morphology: { model: capio, perfect: effug, supine: effugit }
  child: Réussir à s'échapper.
  senses:
    - text: échapper à, éviter
      labels: [+ accusatif]
      quotation:
        text: Tamen non effugit civium suorum invidiam.
        author: Cornélius Népos
        passage: Thémistocle, 8.1
        translation: Pourtant il n'échappa pas à la jalousie de ses concitoyens.
    - s'enfuir, s'échapper
  etymology: De ex et fugio, « fuir ».
  etymons: [ex, fugio]
  related: [fugio, vito, evado]
